import { renderHook } from '@testing-library/react-native'

import { createClassSession } from '../testing/factories/classes'
import { useRefetchAtDeadlines } from './useRefetchAtDeadlines'

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T08:59:00Z') }))
afterEach(() => jest.useRealTimers())

test.each([
  ['2027-01-12T09:00:00Z', 1],
  ['2027-01-12T08:00:00Z', 0],
  ['2027-06-01T09:00:00Z', 0],
])(
  'an opening at %s causes %i refetches between 08:59 and 09:01',
  (registrationOpensAt, expected) => {
    const refetch = jest.fn()
    renderHook(() => useRefetchAtDeadlines([createClassSession({ registrationOpensAt })], refetch))

    jest.advanceTimersByTime(120_000)

    expect(refetch).toHaveBeenCalledTimes(expected)
  },
)

test('polls while the server reports an opening time that has passed on the device', () => {
  const refetch = jest.fn()
  const classSession = createClassSession({
    availability: 'registration_not_open',
    registrationOpensAt: '2027-01-12T08:58:59Z',
  })
  renderHook(() => useRefetchAtDeadlines([classSession], refetch))

  jest.advanceTimersByTime(6000)

  expect(refetch).toHaveBeenCalledTimes(2)
})

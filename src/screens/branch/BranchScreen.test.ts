import { fireEvent, screen } from '@testing-library/react-native'

import type { BranchDay } from '../../api/generated'
import {
  createBranchDay,
  createBranchHours,
  createPeriod,
  createSpaceTimeline,
  createWeekendHours,
  getLocalTime,
} from '../../testing/factories/branches'
import { createRentalDay, createSpace } from '../../testing/factories/rentals'
import { pressButton } from '../../testing/interactions'
import { mockResponse, mockServerError } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderApp } from '../../testing/renderApp'

const SNOW_CLOSURE = {
  ...createPeriod('00:00', '23:00'),
  id: 'closure-1',
  spaceId: null,
  reason: 'Heavy snow',
}

function mockDay(overrides: Partial<BranchDay> = {}) {
  return mockResponse('GET /branches/:id/availability', createBranchDay(overrides))
}

function renderBranch(query = '') {
  return renderApp({ target: `branches${query}` })
}

beforeEach(() => {
  mockCurrentTime(getLocalTime('11:00'))
  mockResponse('GET /branches', [])
  mockResponse('GET /branches/:id/hours', createWeekendHours())
  mockDay()
})

test("Home's status line opens the branch with its free lanes", async () => {
  await renderApp()

  fireEvent.press(await screen.findByText('Riverside is open until 8:00 PM'))

  expect(await screen.findByText('4 of 6 lanes free')).toBeOnTheScreen()
})

test('All hours shows the weekly hours', async () => {
  await renderBranch()
  await screen.findByText('Open until 8:00 PM')

  await pressButton('All hours')

  expect(await screen.findByText('Sat – Sun')).toBeOnTheScreen()
})

test('shows free-text hours while the branch has no structured ones', async () => {
  mockResponse('GET /branches/:id/hours', createBranchHours())

  await renderBranch()

  expect(await screen.findByText('Daily, 6 AM to 9 PM')).toBeOnTheScreen()
})

test('pressing a space lists its day as text', async () => {
  await renderBranch()

  fireEvent.press(await screen.findByText('Lap Pool'))

  expect(screen.getByText('10:30 AM – 11:15 AM')).toBeOnTheScreen()
})

test('starts on the next open day after closing time', async () => {
  mockCurrentTime(getLocalTime('21:00'))
  const requests = mockDay()

  await renderBranch()

  await screen.findByText('Lap Pool')
  expect(requests[0].url.searchParams.get('date')).toBe('2027-01-17')
})

test('Reserve opens the rental on the selected day', async () => {
  mockCurrentTime(getLocalTime('21:00'))
  mockDay({ spaces: [createSpaceTimeline({ hourlyCents: 3500 })] })
  mockResponse('GET /spaces/:id', createSpace())
  mockResponse('GET /spaces/:id/availability', [createRentalDay('2027-01-17')])
  await renderBranch()

  fireEvent.press(await screen.findByLabelText('Reserve: Lap Pool'))

  expect(await screen.findByLabelText('2 PM')).toBeOnTheScreen()
})

test('a space that is not for rent has no Reserve', async () => {
  await renderBranch()

  await screen.findByText('Lap Pool')

  expect(screen.queryByText('Reserve')).toBeNull()
})

test('lists the requested space first', async () => {
  mockDay({ spaces: [createSpaceTimeline(), createSpaceTimeline({ id: 'gym', name: 'Gym' })] })

  await renderBranch('?spaceId=gym')

  const [firstName] = await screen.findAllByText(/^(Gym|Lap Pool)$/)
  expect(firstName).toHaveTextContent('Gym')
})

test('a closure of the whole day replaces the timelines', async () => {
  mockDay({ closures: [SNOW_CLOSURE] })

  await renderBranch()

  expect(await screen.findByText('Heavy snow')).toBeOnTheScreen()
  expect(screen.queryByText('Lap Pool')).toBeNull()
})

test('says how busy the current hour usually is', async () => {
  mockDay({ busyness: Array.from({ length: 24 }, (_, hour) => (hour === 9 ? 100 : 20)) })

  await renderBranch()

  expect(await screen.findByText('Usually quiet now')).toBeOnTheScreen()
})

test('keeps the hours when the timelines fail to load', async () => {
  mockServerError('GET /branches/:id/availability')

  await renderBranch()

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  expect(screen.getByText('Open until 8:00 PM')).toBeOnTheScreen()
})

test('a closed holiday is named in place of the timelines', async () => {
  mockDay({ window: null, spaces: [], holidayName: 'Founders Day' })

  await renderBranch()

  expect(await screen.findByText('Founders Day')).toBeOnTheScreen()
  expect(screen.getByText('Closed on this day')).toBeOnTheScreen()
})

import { renderHook } from '@testing-library/react-native'

import { OUT_OF_VIEW_TIMEOUT_MS, useDistinctScans } from './useDistinctScans'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function renderHandler() {
  const onScan = jest.fn().mockResolvedValue(undefined)
  return { onScan, reportCode: renderHook(() => useDistinctScans(onScan)).result.current }
}

test('a code that stays in view is scanned once', async () => {
  const { onScan, reportCode } = renderHandler()
  await reportCode('first')

  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS - 1)
  await reportCode('first')
  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS - 1)
  await reportCode('first')

  expect(onScan).toHaveBeenCalledTimes(1)
})

test('a code that returns to view is scanned again', async () => {
  const { onScan, reportCode } = renderHandler()
  await reportCode('first')

  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS)
  await reportCode('first')

  expect(onScan).toHaveBeenCalledTimes(2)
})

test('two codes in view together are each scanned once', async () => {
  const { onScan, reportCode } = renderHandler()

  await reportCode('first')
  await reportCode('second')
  await reportCode('first')

  expect(onScan.mock.calls).toEqual([['first'], ['second']])
})

test('a code is not scanned while another is pending', async () => {
  const { onScan, reportCode } = renderHandler()

  await Promise.all([reportCode('first'), reportCode('second')])

  expect(onScan.mock.calls).toEqual([['first']])
})

test('a code that appeared during a pending scan is scanned on its next report', async () => {
  const { onScan, reportCode } = renderHandler()
  await Promise.all([reportCode('first'), reportCode('second')])

  await reportCode('second')

  expect(onScan).toHaveBeenLastCalledWith('second')
})

import { act, waitFor } from '@testing-library/react-native'

import { endSession } from '../../../redux/session'
import { openRosterWithSheets } from '../../../testing/attendanceScreens'
import { createMe } from '../../../testing/factories/users'
import { mockErrorResponse, mockResponse } from '../../../testing/mockApi'
import { mockCurrentTime } from '../../../testing/mockCurrentTime'
import { restartApp } from '../../../testing/renderApp'
import { stopRuntime, type TestRuntime } from '../../../testing/runtime'

const TIME_PAST_WINDOW_MS = 26 * 3_600_000

afterEach(() => jest.restoreAllMocks())

function moveClockPastWindow() {
  mockCurrentTime(new Date(Date.now() + TIME_PAST_WINDOW_MS).toISOString())
}

function readStorage({ items }: { items: Map<string, string> }): string {
  return [...items.values()].join()
}

function isSheetStored({ services }: TestRuntime): boolean {
  return readStorage(services.encryptedStorage).includes('Peanuts')
}

async function storeSheet() {
  const app = await openRosterWithSheets()
  await waitFor(() => expect(isSheetStored(app)).toBe(true))
  return app
}

test('neither a sheet nor a roster reaches unencrypted storage', async () => {
  const { services } = await storeSheet()

  await stopRuntime()

  expect(readStorage(services.keyValueStorage)).not.toMatch(/Peanuts|Castillo/)
})

test('a sheet is erased when its window closes while the app is offline', async () => {
  const app = await storeSheet()
  app.setOnline(false)

  moveClockPastWindow()

  await waitFor(() => expect(isSheetStored(app)).toBe(false))
})

test('a sheet is erased at launch when its window closed while the app was not running', async () => {
  const app = await storeSheet()
  app.setOnline(false)
  await stopRuntime()
  moveClockPastWindow()

  await restartApp(app)

  await waitFor(() => expect(isSheetStored(app)).toBe(false))
})

test('a sheet is erased when its window closes after the session has expired', async () => {
  const app = await storeSheet()
  await act(() => app.store.dispatch(endSession('expired')))

  moveClockPastWindow()

  await waitFor(() => expect(isSheetStored(app)).toBe(false))
})

test('a sheet is erased when the role is removed', async () => {
  const app = await storeSheet()
  mockResponse('GET /me', createMe())
  mockErrorResponse('GET /sessions', 403, { code: 'forbidden', message: 'No access.' })

  await restartApp(app)

  await waitFor(() => expect(isSheetStored(app)).toBe(false))
})

test('a sheet is erased when the assignment is removed', async () => {
  const app = await storeSheet()
  mockResponse('GET /sessions', [])

  await restartApp(app)

  await waitFor(() => expect(isSheetStored(app)).toBe(false))
})

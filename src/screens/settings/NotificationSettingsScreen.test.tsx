import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { PermissionStatus } from '../../platform/PlatformServices'
import { accountPreferencesChanged } from '../../redux/preferences'
import { pushSlice } from '../../redux/push'
import { mockPendingResponse, mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { NotificationSettingsScreen } from './NotificationSettingsScreen'

const SERVER_ERROR = { code: 'internal_error', message: 'Please try again.' }

async function renderScreen(status: PermissionStatus = 'granted') {
  const app = await renderWithProviders(<NotificationSettingsScreen />)
  await act(async () => app.store.dispatch(pushSlice.actions.permissionStatusLoaded(status)))
  return app
}

async function turnOffSwitch(name: string) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false)
}

beforeEach(() => {
  mockResponse('GET /notification-preferences', [
    { category: 'bookings', isAlertEnabled: true, isMailEnabled: true },
  ])
})

test('shows a skeleton while loading', async () => {
  mockPendingResponse('GET /notification-preferences')

  await renderScreen()

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('offers a retry after an error', async () => {
  mockErrorResponse('GET /notification-preferences', 500, SERVER_ERROR)

  await renderScreen()

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test.each([
  ['Booking alerts', { isAlertEnabled: false }],
  ['Booking emails', { isMailEnabled: false }],
])('saves the %s toggle', async (name, expectedBody) => {
  const requests = mockResponse('PATCH /notification-preferences/bookings')
  await renderScreen()

  await turnOffSwitch(name)

  await waitFor(() => expect(requests.at(0)?.body).toEqual(expectedBody))
})

test('a toggle changes before the server responds', async () => {
  mockPendingResponse('PATCH /notification-preferences/bookings')
  await renderScreen()

  await turnOffSwitch('Booking alerts')

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Booking alerts' })).not.toBeChecked(),
  )
})

test('a rejected save restores the toggle', async () => {
  mockErrorResponse('PATCH /notification-preferences/bookings', 422, SERVER_ERROR)
  await renderScreen()

  await turnOffSwitch('Booking alerts')

  await screen.findByText('Please try again.')
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Booking alerts' })).toBeChecked())
})

test('disables the category toggles while offline', async () => {
  const app = await renderScreen()
  await screen.findByText('Booking alerts')

  app.setOnline(false)

  expect(screen.getByRole('switch', { name: 'Booking alerts' })).toHaveProp('disabled', true)
})

test('turns reminders off while offline', async () => {
  const app = await renderScreen()
  app.setOnline(false)

  await turnOffSwitch('Reminders')

  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked()
})

test("another account's reminder toggle does not apply", async () => {
  const { store } = await renderScreen()

  await act(async () =>
    store.dispatch(accountPreferencesChanged({ userId: 'user-sam', areRemindersEnabled: false })),
  )

  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked()
})

test('a denied permission leads to the system settings', async () => {
  const { services } = await renderScreen('denied')

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }))

  expect(services.links.openAppSettings).toHaveBeenCalled()
})

test('an undetermined permission can be requested', async () => {
  const { services } = await renderScreen('undetermined')

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }))

  await waitFor(() => expect(services.pushService.register).toHaveBeenCalled())
})

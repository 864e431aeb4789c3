import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { pushSlice } from '../../redux/push'
import { emitAppState } from '../../testing/emitAppState'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ExactAlarmNotice } from './ExactAlarmNotice'

async function renderWithInexactAlarms() {
  const services = createFakePlatformServices()
  services.pushService.canScheduleExactAlarms.mockResolvedValue(false)
  const { store } = await renderWithProviders(<ExactAlarmNotice />, { services })
  act(() => void store.dispatch(pushSlice.actions.permissionStatusLoaded('granted')))
  await screen.findByText('Reminders can arrive late')
  return services.pushService
}

test("opens the system's alarm settings", async () => {
  const pushService = await renderWithInexactAlarms()

  await userEvent.press(screen.getByText('Open settings'))

  expect(pushService.openAlarmSettings).toHaveBeenCalled()
})

test('disappears when the member returns with the permission', async () => {
  const pushService = await renderWithInexactAlarms()
  await act(async () => emitAppState('background'))
  pushService.canScheduleExactAlarms.mockResolvedValue(true)

  await act(async () => emitAppState('active'))

  await waitFor(() => expect(screen.queryByText('Reminders can arrive late')).not.toBeOnTheScreen())
})

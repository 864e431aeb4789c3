import { act, screen, waitFor } from '@testing-library/react-native'

import { pushSlice } from '../../redux/push'
import { createNotification } from '../../testing/factories/notifications'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { useDeviceAlerts } from './useDeviceAlerts'

const notification = createNotification({ target: 'contact' })

test.each([
  ['granted', 1],
  ['denied', 0],
] as const)('with permission %s, a message shows %i alerts', async (status, expectedCount) => {
  const { services, store } = await renderSessionHook(useDeviceAlerts)
  await act(async () => store.dispatch(pushSlice.actions.permissionStatusLoaded(status)))

  services.pushService.emitMessage(notification)

  expect(services.pushService.showNotification).toHaveBeenCalledTimes(expectedCount)
})

test('a pressed alert is marked as read', async () => {
  const requests = mockResponse('POST /notifications/notification-1/read')
  const { services } = await renderApp()

  act(() => services.pushService.pressNotification(notification))

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('the alert that launched the app opens its target', async () => {
  mockResponse('POST /notifications/:id/read')
  const services = createFakePlatformServices()
  jest.spyOn(services.pushService, 'onNotificationPress').mockImplementationOnce((listener) => {
    listener(notification)
    return jest.fn()
  })

  await renderApp({ services })

  expect(await screen.findByText('Opening hours')).toBeOnTheScreen()
})

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { NotificationResponse } from '../../api/generated'
import { createNotification } from '../../testing/factories/notifications'
import { createPage } from '../../testing/factories/pages'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { FakeWebSocket } from '../../testing/FakeWebSocket'
import { mockPendingResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { NotificationsScreen } from './NotificationsScreen'

const UNREAD_ROW = { name: /^Unread\. You're in: Power Cycle/ }
const READ_ROW = { name: /^You're in: Power Cycle\. / }
const READ_AT = '2027-01-04T16:00:00Z'

function mockNotifications(notifications: NotificationResponse[]) {
  const unreadCount = notifications.filter(({ readAt }) => readAt === null).length
  mockResponse('GET /notifications', createPage(notifications))
  mockResponse('GET /notifications/unread-count', { unreadCount })
}

test('shows a skeleton while loading', async () => {
  mockPendingResponse('GET /notifications')

  await renderWithProviders(<NotificationsScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('offers to browse when there are no notifications', async () => {
  mockNotifications([])

  await renderWithProviders(<NotificationsScreen />)

  expect(await screen.findByRole('button', { name: 'Browse activities' })).toBeOnTheScreen()
})

test('loads the list on retry after an error', async () => {
  mockServerError('GET /notifications')
  await renderWithProviders(<NotificationsScreen />)
  const retryButton = await screen.findByRole('button', { name: 'Retry' })
  mockNotifications([createNotification()])

  fireEvent.press(retryButton)

  expect(await screen.findByRole('button', UNREAD_ROW)).toBeOnTheScreen()
})

test('marks a pressed notification as read', async () => {
  mockPendingResponse('GET /registrations/:id')
  mockNotifications([createNotification()])
  const requests = mockResponse('POST /notifications/notification-1/read')
  await renderApp({ target: 'notifications' })

  fireEvent.press(await screen.findByRole('button', UNREAD_ROW))

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('opens the target of a pressed notification', async () => {
  mockResponse('POST /notifications/:id/read')
  mockNotifications([createNotification({ target: 'contact' })])
  await renderApp({ target: 'notifications' })

  fireEvent.press(await screen.findByRole('button', UNREAD_ROW))

  expect(await screen.findByText('Opening hours')).toBeOnTheScreen()
})

test('marks all notifications as read', async () => {
  mockNotifications([createNotification()])
  const requests = mockResponse('POST /notifications/read')
  await renderWithProviders(<NotificationsScreen />)
  const button = await screen.findByRole('button', { name: 'Mark all read' })
  mockNotifications([createNotification({ readAt: READ_AT })])

  fireEvent.press(button)

  expect(await screen.findByRole('button', READ_ROW)).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('disables Mark all read while offline', async () => {
  mockNotifications([createNotification()])
  const app = await renderWithProviders(<NotificationsScreen />)
  await screen.findByText('1 unread')

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled()
})

test('lists notifications when the permission is denied', async () => {
  mockNotifications([createNotification()])
  const services = createFakePlatformServices()
  services.pushService.getPermissionStatus.mockResolvedValue('denied')

  await renderApp({ services, target: 'notifications' })

  expect(await screen.findByRole('button', UNREAD_ROW)).toBeOnTheScreen()
})

test('shows a notification that arrives while the list is loading', async () => {
  const staleResponse = mockPendingResponse('GET /notifications')
  await renderApp({ target: 'notifications' })
  await waitFor(() => expect(staleResponse.requests).toHaveLength(1))
  const notification = createNotification()
  mockNotifications([notification])

  act(() => FakeWebSocket.getLatest().emitMessage({ type: 'notification_created', notification }))
  staleResponse.respond(createPage([]))

  expect(await screen.findByRole('button', UNREAD_ROW)).toBeOnTheScreen()
})

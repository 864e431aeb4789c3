import { act, waitFor } from '@testing-library/react-native'

import { useGetUnreadCountQuery } from '../../api/generated'
import { useSchedule } from '../../api/storedQueries'
import { signOut } from '../../redux/session'
import { emitAppState } from '../../testing/emitAppState'
import { createNotification } from '../../testing/factories/notifications'
import { createPage } from '../../testing/factories/pages'
import { FakeWebSocket } from '../../testing/FakeWebSocket'
import { mockPendingResponse, mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { useLiveNotifications } from './useLiveNotifications'

const notification = createNotification()

function useLiveQueries() {
  useSchedule()
  useGetUnreadCountQuery()
  useLiveNotifications()
}

test.each([
  { type: 'notification_created', notification },
  { type: 'ready', lastNotificationAgeSeconds: 1 },
] as const)('a $type message about a new notification refetches the schedule', async (message) => {
  const requests = mockResponse('GET /schedule', createPage([]))
  await renderSessionHook(useLiveQueries)

  FakeWebSocket.getLatest().emitMessage(message)

  await waitFor(() => expect(requests).toHaveLength(2))
})

test('connecting without a missed notification refetches only the unread count', async () => {
  const scheduleRequests = mockResponse('GET /schedule', createPage([]))
  const countRequests = mockResponse('GET /notifications/unread-count', { unreadCount: 0 })
  await renderSessionHook(useLiveQueries)

  FakeWebSocket.getLatest().emitMessage({ type: 'ready', lastNotificationAgeSeconds: 3_600 })

  await waitFor(() => expect(countRequests).toHaveLength(2))
  expect(scheduleRequests).toHaveLength(1)
})

test('a request that started before a notification is refetched', async () => {
  const schedule = mockPendingResponse('GET /schedule')
  await renderSessionHook(useLiveQueries)

  FakeWebSocket.getLatest().emitMessage({ type: 'notification_created', notification })
  schedule.respond(createPage([]))

  await waitFor(() => expect(schedule.requests).toHaveLength(2))
})

test('a slow request does not delay the other refetches', async () => {
  mockPendingResponse('GET /schedule')
  const requests = mockResponse('GET /notifications/unread-count', { unreadCount: 0 })
  await renderSessionHook(useLiveQueries)

  FakeWebSocket.getLatest().emitMessage({ type: 'notification_created', notification })

  await waitFor(() => expect(requests).toHaveLength(2))
})

test.each([
  [true, 1],
  [false, 0],
])('shouldAlert %s passes %i messages to the push service', async (shouldAlert, expectedCount) => {
  const { services } = await renderSessionHook(useLiveNotifications)
  const listener = jest.fn()
  services.pushService.onMessage(listener)

  FakeWebSocket.getLatest().emitMessage({ type: 'notification_created', notification, shouldAlert })

  expect(listener).toHaveBeenCalledTimes(expectedCount)
})

test('a rejected access token is refreshed', async () => {
  await renderSessionHook(useLiveNotifications)
  mockErrorResponse('GET /me', 401, { code: 'unauthenticated', message: 'Please sign in again.' })
  const requests = mockResponse('POST /auth/refresh', { access_token: 'a', refresh_token: 'r' })

  act(() => FakeWebSocket.getLatest().emitClose(4401))

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('returning to the foreground replaces the socket', async () => {
  await renderSessionHook(useLiveNotifications)

  act(() => emitAppState('active'))

  expect(FakeWebSocket.instances).toHaveLength(2)
  expect(FakeWebSocket.instances[0].close).toHaveBeenCalled()
})

test('the end of an outage opens a new socket', async () => {
  const app = await renderSessionHook(useLiveNotifications)
  app.setOnline(false)

  app.setOnline(true)

  expect(FakeWebSocket.instances).toHaveLength(2)
})

test('sign-out closes the socket', async () => {
  const { store } = await renderApp()

  await act(() => store.dispatch(signOut()))

  expect(FakeWebSocket.getLatest().close).toHaveBeenCalled()
})

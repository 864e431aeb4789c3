import { act, waitFor } from '@testing-library/react-native'

import { api } from '../../api/generated'
import { useSchedule } from '../../api/storedQueries'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { signOut } from '../../redux/session'
import type { AppStore } from '../../redux/store'
import { emitAppState } from '../../testing/emitAppState'
import { createNotification } from '../../testing/factories/notifications'
import { createPage } from '../../testing/factories/pages'
import { createMe } from '../../testing/factories/users'
import { FakeWebSocket } from '../../testing/FakeWebSocket'
import {
  mockPendingResponse,
  mockErrorResponse,
  mockResponse,
  mockRoute,
  mockSync,
} from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { requestEnded } from '../../writes/writeProgress'
import { useLiveNotifications } from './useLiveNotifications'

const notification = createNotification({ target: 'registrations/registration-1' })
const readNotification = { ...notification, readAt: notification.createdAt }

/** A part that was invalidated earlier is requested with the profile or before it. */
async function syncProfile(store: AppStore) {
  const { receivedAt } = store.getState().offline
  await act(async () => store.dispatch(api.util.invalidateTags(['me'])))
  await waitFor(() => expect(store.getState().offline.receivedAt.me).not.toBe(receivedAt.me))
}

function useLiveQueries() {
  useSchedule()
  useSyncedPart('unreadCount')
  useLiveNotifications()
}

/** Renders the queries, and returns a function that lists the parts of each later sync. */
async function renderLiveQueries() {
  const app = await renderSessionHook(useLiveQueries)
  await waitFor(() => expect(app.store.getState().offline.entries.unreadCount).toBeDefined())
  const requests = mockSync()
  const listSyncedParts = () => requests.map(({ url }) => url.searchParams.getAll('part').sort())
  return { ...app, listSyncedParts }
}

function emitMessage(message: Parameters<FakeWebSocket['emitMessage']>[0]) {
  act(() => FakeWebSocket.getLatest().emitMessage(message))
}

test.each([
  [{ type: 'notification_created', notification }, ['unreadCount', 'upcomingRegistrations']],
  [{ type: 'notifications_read' }, ['unreadCount']],
  [
    { type: 'ready', lastNotificationAgeSeconds: 1 },
    ['me', 'unreadCount', 'upcomingRegistrations'],
  ],
] as const)('message %# syncs the parts that it concerns', async (message, expectedParts) => {
  const { listSyncedParts } = await renderLiveQueries()

  emitMessage(message)

  await waitFor(() => expect(listSyncedParts()).toEqual([expectedParts]))
})

describe('no sync follows at once', () => {
  test('a connection without a missed notification', async () => {
    const { listSyncedParts, store } = await renderLiveQueries()

    emitMessage({ type: 'ready', lastNotificationAgeSeconds: 3_600 })

    await syncProfile(store)
    expect(listSyncedParts()).toEqual([['me']])
  })

  test("the notification of this phone's own booking", async () => {
    const { listSyncedParts, store } = await renderLiveQueries()
    const progress = { status: 'applied', result: null } as const
    store.dispatch(requestEnded({ key: 'key-1', progress, endedAt: Date.now() }))

    emitMessage({ type: 'notification_created', notification: readNotification })

    await syncProfile(store)
    expect(listSyncedParts()).toEqual([['me']])
  })

  test('a notification that many phones receive', async () => {
    const { listSyncedParts, store } = await renderLiveQueries()
    jest.spyOn(Math, 'random').mockReturnValueOnce(0.5)

    emitMessage({ type: 'notification_created', notification, refetchWindowSeconds: 60 })

    await syncProfile(store)
    expect(listSyncedParts()).toEqual([['me']])
  })
})

test("a booking on the user's other phone is synced", async () => {
  const { listSyncedParts } = await renderLiveQueries()

  emitMessage({ type: 'notification_created', notification: readNotification })

  await waitFor(() => expect(listSyncedParts().flat()).toContain('upcomingRegistrations'))
})

test('a request that started before a notification is repeated', async () => {
  const registrations = mockPendingResponse('GET /registrations')
  await renderSessionHook(useLiveQueries)
  await waitFor(() => expect(registrations.requests).toHaveLength(1))

  emitMessage({ type: 'notification_created', notification })
  registrations.respond(createPage([]))

  await waitFor(() => expect(registrations.requests).toHaveLength(2))
})

test.each([
  [true, 1],
  [false, 0],
])('shouldAlert %s passes %i messages to the push service', async (shouldAlert, expectedCount) => {
  const { services } = await renderSessionHook(useLiveNotifications)
  const listener = jest.fn()
  services.pushService.onMessage(listener)

  emitMessage({ type: 'notification_created', notification, shouldAlert })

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

  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2))
  expect(FakeWebSocket.instances[0].close).toHaveBeenCalled()
})

test('the socket opens with the token that the sync in the foreground has renewed', async () => {
  await renderSessionHook(useLiveNotifications)
  mockRoute('GET /me', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? Response.json(createMe())
      : new Response(null, { status: 401 }),
  )
  const refreshes = mockResponse('POST /auth/refresh', {
    access_token: 'access-2',
    refresh_token: 'refresh-2',
  })

  act(() => emitAppState('active'))

  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2), { interval: 1 })
  expect(refreshes).toHaveLength(1)
})

test('the end of an outage opens a new socket', async () => {
  const app = await renderSessionHook(useLiveNotifications)
  app.setOnline(false)

  app.setOnline(true)

  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2))
})

test('sign-out closes the socket', async () => {
  const { store } = await renderApp()

  await act(() => store.dispatch(signOut()))

  expect(FakeWebSocket.getLatest().close).toHaveBeenCalled()
})

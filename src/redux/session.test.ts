import { act, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { emitAppState } from '../testing/emitAppState'
import { createPage } from '../testing/factories/pages'
import { createRegistration } from '../testing/factories/registrations'
import { mockPendingResponse, mockResponse, mockRoute } from '../testing/mockApi'
import { renderApp, restartApp } from '../testing/renderApp'
import { STORED_TOKENS, type TestRuntime } from '../testing/runtime'
import { signOut } from './session'

function mockRevokedSession() {
  mockRoute('GET /me', () => new HttpResponse(null, { status: 401 }))
  mockRoute('POST /auth/refresh', () => new HttpResponse(null, { status: 400 }))
}

function readStoredText({ services }: TestRuntime) {
  return [...services.keyValueStorage.items, ...services.encryptedStorage.items].join()
}

test('a refused refresh returns to sign-in with the reason', async () => {
  mockRevokedSession()

  await renderApp()

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen()
})

test('a refused refresh clears the keychain', async () => {
  mockRevokedSession()

  const { services } = await renderApp()

  expect(await services.tokenStorage.getTokens()).toBeNull()
})

test('encrypted state survives an expired session and a restart', async () => {
  const firstRun = await renderApp()
  mockRevokedSession()
  const expiredRun = await restartApp(firstRun)
  await screen.findByText(/Your session has ended/)

  const { store } = await restartApp(expiredRun)

  expect(store.getState().encrypted.ownerId).toBe('user-dana')
})

test('sign-out revokes the refresh token', async () => {
  const requests = mockResponse('POST /auth/revoke')
  const { store } = await renderApp()

  await act(() => store.dispatch(signOut()))

  await waitFor(() => expect(requests[0].body).toContain(`token=${STORED_TOKENS.refreshToken}`))
})

test('sign-out works offline', async () => {
  const app = await renderApp()
  app.setOnline(false)

  await act(() => app.store.dispatch(signOut()))
  await restartApp(app)

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test('an offline sign-out revokes the refresh token on reconnection', async () => {
  const requests = mockResponse('POST /auth/revoke')
  const app = await renderApp()
  app.setOnline(false)
  await act(() => app.store.dispatch(signOut()))

  app.setOnline(true)

  await waitFor(() => expect(requests[0].body).toContain(`token=${STORED_TOKENS.refreshToken}`))
})

test('a failed revocation is retried on the next launch', async () => {
  const failedRequests = mockRoute('POST /auth/revoke', () => HttpResponse.error())
  const app = await renderApp()
  await act(() => app.store.dispatch(signOut()))
  await waitFor(() => expect(failedRequests).toHaveLength(1))
  const requests = mockResponse('POST /auth/revoke')

  await restartApp(app)

  await waitFor(() => expect(requests[0].body).toContain(`token=${STORED_TOKENS.refreshToken}`))
})

test('a revoked refresh token is erased from storage', async () => {
  const revocation = mockPendingResponse('POST /auth/revoke')
  const app = await renderApp()
  await act(() => app.store.dispatch(signOut()))

  revocation.respond({})

  await waitFor(() => expect(readStoredText(app)).not.toContain(STORED_TOKENS.refreshToken))
})

test('sign-out removes reminders and downloaded files', async () => {
  const { services, store } = await renderApp()

  await act(() => store.dispatch(signOut()))

  expect(services.pushService.clearNotifications).toHaveBeenCalled()
  expect(services.fileViewer.clearFiles).toHaveBeenCalled()
})

test('nothing of the user remains after sign-out, even from a late response', async () => {
  const app = await renderApp()
  await waitFor(() => expect(readStoredText(app)).toMatch(/dana/i))
  const registrations = mockPendingResponse('GET /registrations')
  act(() => emitAppState('active'))
  await waitFor(() => expect(registrations.requests).toHaveLength(1))

  await act(() => app.store.dispatch(signOut()))
  await act(async () => registrations.respond(createPage([createRegistration()])))
  const restartedApp = await restartApp(app)

  expect(readStoredText(restartedApp)).not.toMatch(/dana|Power Cycle/i)
})

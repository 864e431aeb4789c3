import { act, screen, userEvent } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { restoreSession, signOut } from '../redux/session'
import { createRegistration } from '../testing/factories/registrations'
import { createMe } from '../testing/factories/users'
import { mockErrorResponse, mockPendingResponse, mockResponse } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'
import { STORED_TOKENS, type TestRuntime } from '../testing/runtime'

async function startSession({ services, store }: TestRuntime) {
  await services.tokenStorage.setTokens(STORED_TOKENS)
  await act(() => store.dispatch(restoreSession()))
}

function emitLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!
  act(() => void listener({ url }))
}

test('a link opens its screen on a cold start', async () => {
  mockResponse('GET /registrations/registration-7', createRegistration({ title: 'Aqua Fit' }))

  await renderApp({ target: 'registrations/registration-7' })

  expect(await screen.findByText('Aqua Fit')).toBeOnTheScreen()
})

test('Back from a linked screen leads to Home', async () => {
  mockPendingResponse('GET /registrations/:id')
  await renderApp({ target: 'registrations/registration-7' })

  await userEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(await screen.findByRole('button', { name: 'Home', selected: true })).toBeOnTheScreen()
})

test.each(['unknown/path', 'auth/callback?code=1'])('the link %s opens Home', async (target) => {
  await renderApp({ target })

  expect(screen.getByRole('button', { name: 'Home' })).toBeSelected()
})

test('a link opens its screen while the app is running', async () => {
  await renderApp()

  emitLink('fieldhouse://schedule')

  expect(await screen.findByRole('button', { name: 'Schedule', selected: true })).toBeOnTheScreen()
})

test('the launch link opens after the first sign-in', async () => {
  const app = await renderApp({ storeTokens: false, target: 'schedule' })

  await startSession(app)

  expect(await screen.findByRole('button', { name: 'Schedule' })).toBeSelected()
})

test("the launch link survives the sign-in redirect, which replaces Android's intent", async () => {
  const app = await renderApp({ storeTokens: false, target: 'schedule' })
  jest.mocked(Linking.getInitialURL).mockResolvedValue('fieldhouse://auth/callback?code=1')

  await startSession(app)

  expect(await screen.findByRole('button', { name: 'Schedule' })).toBeSelected()
})

test('the launch link does not reopen after a later sign-in', async () => {
  const app = await renderApp({ target: 'schedule' })
  await act(() => app.store.dispatch(signOut()))

  await startSession(app)

  expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected()
})

test('a link received while signed out opens after the sign-in redirect', async () => {
  const app = await renderApp({ storeTokens: false })
  emitLink('fieldhouse://schedule')
  emitLink('fieldhouse://auth/callback?code=1')

  await startSession(app)

  expect(await screen.findByRole('button', { name: 'Schedule' })).toBeSelected()
})

test('a menu entry opens its screen', async () => {
  await renderApp()
  await userEvent.press(screen.getByRole('button', { name: 'Open menu' }))

  await userEvent.press(await screen.findByRole('button', { name: 'My registrations' }))

  expect(await screen.findByRole('button', { name: 'Schedule', selected: true })).toBeOnTheScreen()
})

test('a membership with nothing to book has no Book tab', async () => {
  await renderApp({ me: createMe({ features: [] }) })

  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen()
})

test('a membership with nothing to book has no Browse button', async () => {
  await renderApp({ me: createMe({ features: [] }) })

  await screen.findByText('The classes, programs and events you book show up here.')
  expect(screen.queryByText('Browse')).not.toBeOnTheScreen()
})

test('a profile that failed to load can be retried', async () => {
  mockErrorResponse('GET /me', 500, { code: 'internal_error', message: 'Something went wrong.' })
  await renderApp()
  mockResponse('GET /me', createMe())

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen()
})

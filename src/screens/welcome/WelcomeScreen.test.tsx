import { sha256 } from '@noble/hashes/sha2'
import { base64urlnopad } from '@scure/base'
import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'
import qs from 'qs'

import { preferencesChanged } from '../../redux/preferences'
import { createBranchDetail, WEEKEND_HOURS } from '../../testing/factories/branches'
import { createBranch } from '../../testing/factories/users'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { pressButton } from '../../testing/interactions'
import { mockResponse, mockRoute, setApiReachable } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

const TOKEN_RESPONSE = { access_token: 'access-1', refresh_token: 'refresh-1' }

function parseQuery(url: string) {
  return qs.parse(url.split('?')[1])
}

/** Signs in through a browser that redirects with the request's state and `redirectParams`. */
async function signInWithRedirect(redirectParams: object) {
  const { services } = await renderApp({ storeTokens: false })
  services.authBrowser.openAuthSession.mockImplementation(async (url) => {
    const query = qs.stringify({ state: parseQuery(url).state, ...redirectParams })
    return { status: 'redirected', url: `${services.oauthRedirectUri}?${query}` }
  })
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  return services.authBrowser.openAuthSession
}

test('signing in opens Home with the name of the member', async () => {
  mockResponse('POST /auth/token', TOKEN_RESPONSE)

  await signInWithRedirect({ code: 'code-1' })

  expect(await screen.findByText('Hi, Dana')).toBeOnTheScreen()
})

test('the code is exchanged with the verifier of the S256 challenge', async () => {
  const tokenRequests = mockResponse('POST /auth/token', TOKEN_RESPONSE)

  const openAuthSession = await signInWithRedirect({ code: 'code-1' })
  await screen.findByText('Hi, Dana')

  const verifier = String(qs.parse(String(tokenRequests[0].body)).code_verifier)
  expect(parseQuery(openAuthSession.mock.calls[0][0])).toMatchObject({
    code_challenge: base64urlnopad.encode(sha256(verifier)),
    code_challenge_method: 'S256',
  })
})

test('closing the browser shows no error', async () => {
  await renderApp({ storeTokens: false })

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))
  await screen.findByRole('button', { name: 'Sign in', busy: false })

  expect(screen.queryByText(/contact your branch/)).not.toBeOnTheScreen()
})

test('an unreachable server offers a retry', async () => {
  await renderApp({ storeTokens: false })
  setApiReachable(false)

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))

  expect(await screen.findByText(/can't reach Fieldhouse/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()
})

test('a rejected code refers the member to their branch', async () => {
  mockRoute('POST /auth/token', () => new HttpResponse(null, { status: 400 }))

  await signInWithRedirect({ code: 'code-1' })

  expect(await screen.findByText(/couldn't sign you in.*contact your branch/)).toBeOnTheScreen()
})

test.each([
  ['an error', { error: 'access_denied' }],
  ['another state', { code: 'code-1', state: 'other-state' }],
])('a redirect with %s is not exchanged', async (_name, redirectParams) => {
  const tokenRequests = mockResponse('POST /auth/token', TOKEN_RESPONSE)

  await signInWithRedirect(redirectParams)
  await screen.findByText(/couldn't sign you in/)

  expect(tokenRequests).toEqual([])
})

test('lists the branches before sign-in', async () => {
  const { address, hours, phone } = createBranch()
  mockResponse('GET /branches', [createBranchDetail()])
  await renderApp({ storeTokens: false })

  await pressButton('Find a branch')

  expect(await screen.findByText(phone)).toBeOnTheScreen()
  expect(screen.getByText(address)).toBeOnTheScreen()
  expect(screen.getByText(hours)).toBeOnTheScreen()
})

test("lists a branch's structured hours instead of its text", async () => {
  mockResponse('GET /branches', [createBranchDetail({ weeklyHours: WEEKEND_HOURS })])
  await renderApp({ storeTokens: false })

  await pressButton('Find a branch')

  expect(await screen.findByText('7:00 AM – 8:00 PM')).toBeOnTheScreen()
  expect(screen.queryByText(createBranch().hours)).toBeNull()
})

test('loads the branches once the phone reconnects', async () => {
  mockResponse('GET /branches', [createBranchDetail()])
  const app = await renderApp({ storeTokens: false })
  app.setOnline(false)
  await pressButton('Find a branch')
  await screen.findByRole('button', { name: 'Retry' })

  app.setOnline(true)

  expect(await screen.findByText(createBranch().phone)).toBeOnTheScreen()
})

test('follows the language of the phone', async () => {
  const services = createFakePlatformServices()
  services.getDeviceLanguage.mockReturnValue('es-MX')

  await renderApp({ services, storeTokens: false })

  expect(await screen.findByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen()
})

test('the sign-in page is opened in the language chosen in Settings', async () => {
  const { services, store } = await renderApp({ storeTokens: false })
  await act(async () => store.dispatch(preferencesChanged({ language: 'es' })))

  await userEvent.press(await screen.findByRole('button', { name: 'Iniciar sesión' }))

  await waitFor(() =>
    expect(services.authBrowser.openAuthSession).toHaveBeenCalledWith(
      expect.stringContaining('ui_locales=es'),
    ),
  )
})

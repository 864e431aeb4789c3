import { waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { i18n } from '../i18n'
import { createFakePlatformServices } from '../testing/fakePlatformServices'
import {
  mockPendingResponse,
  mockErrorResponse,
  mockResponse,
  mockRoute,
  setApiReachable,
} from '../testing/mockApi'
import { ApiClient } from './ApiClient'

const EXPIRED_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' }
const REFRESH_RESPONSE = { access_token: 'access-2', refresh_token: 'refresh-2' }

afterEach(() => jest.useRealTimers())

async function createSignedInClient({ isOnline = true } = {}) {
  const services = createFakePlatformServices()
  const callbacks = {
    isOnline: () => isOnline,
    onBusy: jest.fn(),
    onConnectivityChange: jest.fn(),
    onSessionExpired: jest.fn(),
  }
  await services.tokenStorage.setTokens(EXPIRED_TOKENS)
  const client = new ApiClient(services, callbacks)
  await client.restoreSession()
  const getResult = () => client.sendRequest({ url: '/me' }).catch((error) => error)
  return { ...callbacks, client, getResult, tokenStorage: services.tokenStorage }
}

function requireRefreshedToken() {
  mockRoute('GET /me', ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? HttpResponse.json('profile')
      : new HttpResponse(null, { status: 401 }),
  )
}

function createBusyResponse() {
  return new HttpResponse(null, { status: 503, headers: { 'Retry-After': '1' } })
}

function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
}

describe('token refresh', () => {
  beforeEach(requireRefreshedToken)

  test('six parallel 401s cause one refresh', async () => {
    const { getResult } = await createSignedInClient()
    const refreshRequests = mockResponse('POST /auth/refresh', REFRESH_RESPONSE)

    const results = await Promise.all(Array.from({ length: 6 }, getResult))

    expect(results).toEqual(Array(6).fill('profile'))
    expect(refreshRequests).toHaveLength(1)
  })

  test('stores the rotated tokens', async () => {
    const { getResult, tokenStorage } = await createSignedInClient()
    mockResponse('POST /auth/refresh', REFRESH_RESPONSE)

    await getResult()

    expect(await tokenStorage.getTokens()).toEqual({
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    })
  })

  test('a token past its lifetime is renewed before the request', async () => {
    const { getResult } = await createSignedInClient()
    mockResponse('POST /auth/refresh', { ...REFRESH_RESPONSE, expires_in: 900 })
    await getResult()
    mockResponse('POST /auth/refresh', { access_token: 'access-3', refresh_token: 'refresh-3' })
    const requests = mockResponse('GET /me', 'profile')
    installFakeTimers()
    jest.advanceTimersByTime(900_000)

    await getResult()

    expect(requests.map(({ headers }) => headers.get('Authorization'))).toEqual(['Bearer access-3'])
  })

  test('a timeout keeps the session', async () => {
    const { getResult, onSessionExpired } = await createSignedInClient()
    mockPendingResponse('POST /auth/refresh')
    installFakeTimers()

    const result = getResult()
    await jest.runAllTimersAsync()

    expect(await result).toEqual({ kind: 'timeout' })
    expect(onSessionExpired).not.toHaveBeenCalled()
  })

  test.each([
    ['a server error', () => new HttpResponse(null, { status: 500 })],
    ['a network error', () => HttpResponse.error()],
  ])('%s keeps the session', async (_name, respond) => {
    const { getResult, onSessionExpired } = await createSignedInClient()
    mockRoute('POST /auth/refresh', respond)

    await getResult()

    expect(onSessionExpired).not.toHaveBeenCalled()
  })

  test('the next request retries a refresh whose response was lost', async () => {
    const { getResult } = await createSignedInClient()
    mockRoute('POST /auth/refresh', () => HttpResponse.error())
    await getResult()
    mockResponse('POST /auth/refresh', REFRESH_RESPONSE)

    expect(await getResult()).toBe('profile')
  })

  test('tokens that arrive after sign-out are not stored', async () => {
    const { client, getResult, tokenStorage } = await createSignedInClient()
    const refresh = mockPendingResponse('POST /auth/refresh')
    const result = getResult()
    await waitFor(() => expect(refresh.requests).toHaveLength(1))

    await client.endSession()
    refresh.respond(REFRESH_RESPONSE)
    await result

    expect(await tokenStorage.getTokens()).toBeNull()
  })
})

describe('busy server', () => {
  test('a 503 is retried with the same Idempotency-Key', async () => {
    const { client } = await createSignedInClient()
    const respond = jest.fn<Response, []>(() => HttpResponse.json({}))
    const requests = mockRoute('POST /payments', respond.mockImplementationOnce(createBusyResponse))
    installFakeTimers()

    const headers = { 'Idempotency-Key': 'key-1' }
    const result = client.sendRequest({ method: 'POST', url: '/payments', headers })
    await jest.runAllTimersAsync()
    await result

    const sentKeys = requests.map((request) => request.headers.get('Idempotency-Key'))
    expect(sentKeys).toEqual(['key-1', 'key-1'])
  })

  test('a request fails as busy once its retries are used up', async () => {
    const { getResult } = await createSignedInClient()
    mockRoute('GET /me', createBusyResponse)
    installFakeTimers()

    const result = getResult()
    await jest.runAllTimersAsync()

    expect(await result).toEqual({ kind: 'busy' })
  })
})

describe('connectivity', () => {
  test('a network error corrects an online state', async () => {
    const { getResult, onConnectivityChange } = await createSignedInClient()
    setApiReachable(false)

    await getResult()

    expect(onConnectivityChange).toHaveBeenCalledWith(false)
  })

  test('a response corrects an offline state', async () => {
    const { getResult, onConnectivityChange } = await createSignedInClient({ isOnline: false })

    await getResult()

    expect(onConnectivityChange).toHaveBeenCalledWith(true)
  })
})

test('an error response carries the code and message of the server', async () => {
  const { getResult } = await createSignedInClient()
  const error = { code: 'full', message: 'This class is full.' }
  mockErrorResponse('GET /me', 409, error)

  expect(await getResult()).toEqual({ ...error, kind: 'response', status: 409 })
})

test('requests name the current language', async () => {
  const { getResult } = await createSignedInClient()
  const requests = mockResponse('GET /me', {})
  await i18n.changeLanguage('es')

  await getResult()

  expect(requests[0].headers.get('Accept-Language')).toBe('es')
})

test('a request times out after 20 seconds', async () => {
  const { getResult } = await createSignedInClient()
  mockPendingResponse('GET /me')
  installFakeTimers()
  const startTime = Date.now()

  const elapsedMs = getResult().then(() => Date.now() - startTime)
  await jest.runAllTimersAsync()

  expect(await elapsedMs).toBe(20_000)
})

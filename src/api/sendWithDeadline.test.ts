// axios's XHR adapter and React Native's XMLHttpRequest run over a fake of Android's native module.
import { DeviceEventEmitter } from 'react-native'

import { convertToApiError } from './errors'
import { createHttp } from './http'

const mockNetworking = { sendRequest: jest.fn(), abortRequest: jest.fn() }

jest.mock('axios', () => {
  const XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default
  Object.assign(globalThis, { XMLHttpRequest })
  return jest.requireActual('axios')
})
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('react-native/Libraries/Network/RCTNetworking.android'),
)
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    sendRequest: (...parameters: unknown[]) => mockNetworking.sendRequest(...parameters),
    abortRequest: (requestId: number) => mockNetworking.abortRequest(requestId),
  },
}))

/** `respond` receives the request's id. As in OkHttp, a timeout is not flagged as one. */
function mockNextRequest(respond: (requestId: number) => void = () => undefined) {
  mockNetworking.sendRequest.mockImplementationOnce(
    (_method, _url, requestId, _headers, _body, _responseType, _isIncremental, timeout) => {
      if (timeout > 0) setTimeout(() => failRequest(requestId, 'timeout'), timeout - 1)
      setTimeout(() => respond(requestId), 1)
    },
  )
}

function failRequest(requestId: number, message: string) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, message])
}

function respondBusy(requestId: number) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 503, { 'Retry-After': '1' }, ''])
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null])
}

function startRequest(config = {}) {
  const http = createHttp('https://api.fieldhouse.test', jest.fn())
  return http.get('/me', config).catch(convertToApiError)
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

test('an unanswered request is a timeout', async () => {
  mockNextRequest()

  const result = startRequest()
  await jest.advanceTimersByTimeAsync(20_000)

  expect(await result).toEqual({ kind: 'timeout' })
})

test('a request is aborted at its own timeout', async () => {
  mockNextRequest()

  startRequest({ timeout: 60_000, signal: new AbortController().signal })
  await jest.advanceTimersByTimeAsync(59_999)
  expect(mockNetworking.abortRequest).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(mockNetworking.abortRequest).toHaveBeenCalledTimes(1)
})

test('a failed connection is offline', async () => {
  mockNextRequest((requestId) => failRequest(requestId, 'Unable to resolve host'))

  const result = startRequest()
  await jest.advanceTimersByTimeAsync(10)

  expect(await result).toEqual({ kind: 'offline' })
})

test('a retry keeps the deadline of the first attempt', async () => {
  mockNextRequest(respondBusy)
  mockNextRequest()

  const result = startRequest()
  await jest.advanceTimersByTimeAsync(20_000)

  expect(await result).toEqual({ kind: 'timeout' })
})

test("the caller's signal aborts the request", async () => {
  mockNextRequest()
  const controller = new AbortController()
  startRequest({ signal: controller.signal })
  await jest.advanceTimersByTimeAsync(10)

  controller.abort()

  expect(mockNetworking.abortRequest).toHaveBeenCalledTimes(1)
})

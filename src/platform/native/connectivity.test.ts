import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'

import { createConnectivity } from './connectivity'
import { emitAppState } from '../../testing/emitAppState'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

const API_URL = 'https://api.fieldhouse.test'

beforeEach(() => jest.clearAllMocks())

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: false, expected: false },
])(
  'reports $expected when connected is $isConnected and reachable is $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn()
    createConnectivity(API_URL).subscribe(listener)

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState)

    expect(listener).toHaveBeenCalledWith(expected)
  },
)

test('probes the API instead of a third party', () => {
  createConnectivity(API_URL)

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${API_URL}/healthz`,
      useNativeReachability: false,
    }),
  )
})

test('checks again when the app returns to the foreground', () => {
  createConnectivity(API_URL).subscribe(jest.fn())

  emitAppState('active')

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import type { Connectivity } from '../PlatformServices'

export function createConnectivity(apiUrl: string): Connectivity {
  // "Online" means that the API answers, so its health check replaces the default third-party URL.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  })

  return {
    subscribe(listener) {
      // Both fields are null until the first probe ends, which must not count as offline.
      const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      )
      // iOS reports no network changes to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          NetInfo.refresh()
        }
      })
      return () => {
        unsubscribeNetInfo()
        appStateSubscription.remove()
      }
    },
  }
}

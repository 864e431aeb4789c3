import type { AxiosInstance } from 'axios'
import { Platform } from 'react-native'

import { version } from '../../package.json'
import { createEventChannel } from '../platform/createEventChannel'
import type { Unsubscribe } from '../platform/PlatformServices'

/** The store page of the update that the server requires, as a `useSyncExternalStore` source. */
export type RequiredUpdate = {
  getStoreUrl(): string | null
  subscribe(listener: () => void): Unsubscribe
}

/** Sends the app's version with each request of `http`, and follows the server's answers. */
export function trackRequiredUpdate(http: AxiosInstance): RequiredUpdate {
  const changes = createEventChannel<void>()
  let storeUrl: string | null = null

  http.defaults.headers.common['X-App-Version'] = version
  http.defaults.headers.common['X-App-Platform'] = Platform.OS
  // Only successful responses count, because an error can come from a proxy.
  http.interceptors.response.use((response) => {
    storeUrl = response.headers['x-app-update-url'] ?? null
    changes.emit()
    return response
  })

  return { getStoreUrl: () => storeUrl, subscribe: changes.subscribe }
}

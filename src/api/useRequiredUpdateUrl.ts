import { useSyncExternalStore } from 'react'

import { useApiClient } from './ApiClientContext'

/** Returns the app's store page while the server requires a newer version, and otherwise null. */
export function useRequiredUpdateUrl(): string | null {
  const { requiredUpdate } = useApiClient()
  return useSyncExternalStore(requiredUpdate.subscribe, requiredUpdate.getStoreUrl)
}

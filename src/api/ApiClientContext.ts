import { createContext, useContext } from 'react'

import type { ApiClient } from './ApiClient'

export const ApiClientContext = createContext<ApiClient | null>(null)

/** For requests that must bypass Redux: card numbers, upload progress and file downloads. */
export function useApiClient(): ApiClient {
  const apiClient = useContext(ApiClientContext)
  if (apiClient === null) throw new Error('useApiClient requires an ApiClientContext provider')
  return apiClient
}

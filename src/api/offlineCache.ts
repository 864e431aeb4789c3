import { QueryStatus, type CombinedState, type EndpointDefinitions } from '@reduxjs/toolkit/query'
import { createTransform } from 'redux-persist'

export type ApiState = CombinedState<EndpointDefinitions, never, 'api'>
type CacheEntry = NonNullable<ApiState['queries'][string]>

/** Stored unencrypted, so none of these may return health, billing or card data. */
const STORED_ENDPOINTS = [
  'branchUpdatePages',
  'getMe',
  'getStaffCounts',
  'getUnreadCount',
  'listBranchUpdates',
  'listClosures',
  'registrationPages',
  'schedulePages',
]

/** Reduces the API cache to the last successful results of `STORED_ENDPOINTS` and their age. */
export const offlineCacheTransform = createTransform(selectStoredState, null, {
  whitelist: ['api'],
})

function selectStoredState({ queries, provided }: ApiState) {
  const providedTags: Record<string, unknown> = provided.keys
  const keys = Object.keys(queries).filter((key) => isStored(queries[key]))
  return {
    queries: Object.fromEntries(
      keys.map((key) => [
        key,
        { ...queries[key], status: QueryStatus.fulfilled, error: undefined },
      ]),
    ),
    mutations: {},
    provided: { keys: Object.fromEntries(keys.map((key) => [key, providedTags[key]])) },
  }
}

function isStored(entry: CacheEntry | undefined): boolean {
  if (entry?.data === undefined) return false
  return STORED_ENDPOINTS.some((name) => name === entry.endpointName)
}

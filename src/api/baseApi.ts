import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'
import type { AxiosRequestConfig } from 'axios'

import type { ApiClient } from './ApiClient'
import type { ApiError } from './errors'

export type ApiRequest = Pick<AxiosRequestConfig, 'headers' | 'method' | 'params' | 'url'> & {
  body?: unknown
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: ApiClient }
  try {
    return { data: await apiClient.sendRequest({ ...config, data: body, signal }) }
  } catch (cause) {
    return { error: cause as ApiError, meta: { url: config.url } }
  }
}

/** `generated.ts` adds the endpoints. Their cache tags are the routes' OpenAPI tags. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // With the default, `delayed`, one slow request postpones every refetch after a write.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 600,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
})

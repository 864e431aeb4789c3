import type { ApiClient } from './ApiClient'
import { baseApi } from './baseApi'
import { downloadDataUri } from './downloadDataUri'
import type { ApiError } from './errors'

const { useGetCoverPhotoQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCoverPhoto: build.query<string, string>({
      async queryFn(url, { extra }) {
        const { apiClient } = extra as { apiClient: ApiClient }
        try {
          return { data: await downloadDataUri(apiClient, url) }
        } catch (error) {
          return { error: error as ApiError }
        }
      },
    }),
  }),
})

/** A new photo has a new `url`, so a cached one is never refetched. */
export function useCoverPhotoUri(url: string): string | undefined {
  return useGetCoverPhotoQuery(url, {
    refetchOnFocus: false,
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: false,
  }).currentData
}

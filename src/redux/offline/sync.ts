import type { ApiError } from '../../api/errors'
import { api, type SyncPart, type SyncPartsApiArg, type SyncResponse } from '../../api/generated'
import type { AppThunk, ThunkExtra } from '../store'
import { partsSynced, profileLoaded } from './offlineSlice'
import { PART_NAMES, PARTS } from './parts'

/** Requests the parts `names`, and puts those that have changed in the offline slice. */
export function syncParts(names: SyncPart[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { entries, writeCount } = getState().offline
    const params: SyncPartsApiArg = {
      part: names,
      digest: names.flatMap((name) => entries[name]?.digest ?? []),
    }
    const response = await apiClient.sendRequest<SyncResponse>({ url: '/sync', params })
    // The response could undo the result of a write that has arrived meanwhile.
    if (getState().offline.writeCount !== writeCount) return dispatch(syncParts(names))

    const me = response.me ?? entries.me?.value
    if (me && names.includes('me')) dispatch(profileLoaded(me))
    dispatch(partsSynced({ names, response, receivedAt: Date.now() }))
  }
}

/**
 * A query for each part, which holds no data. RTK Query decides when a part is stale and tracks its
 * request; the parts that become stale together share one request.
 */
const syncApi = api.injectEndpoints({
  endpoints: (build) => ({
    syncPart: build.query<null, SyncPart>({
      queryFn: (name, { extra }) =>
        (extra as ThunkExtra).syncPart(name).then(
          () => ({ data: null }),
          (error: ApiError) => ({ error }),
        ),
      providesTags: (_result, _error, name) => PARTS[name].tags,
    }),
  }),
})

export const { useSyncPartQuery } = syncApi

/** Syncs every part now. A failure becomes the error of each part's query. */
export function refetchParts(): AppThunk<Promise<unknown>> {
  const options = { forceRefetch: true, subscribe: false }
  return (dispatch) =>
    Promise.all(
      PART_NAMES.map((name) => dispatch(syncApi.endpoints.syncPart.initiate(name, options))),
    )
}

/** Resolves when no sync of the profile is in flight. */
export function waitForProfileSync(): AppThunk<Promise<unknown>> {
  return async (dispatch) => dispatch(syncApi.util.getRunningQueryThunk('syncPart', 'me'))
}

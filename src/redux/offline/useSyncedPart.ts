import { useCallback } from 'react'

import type { SyncPart } from '../../api/generated'
import { useAppDispatch, useAppSelector } from '../hooks'
import type { EntryName, OfflineData } from './offlineSlice'
import { refetchParts, useSyncPartQuery } from './sync'

/** A screen that opens within this time of a part's last sync sends no request for it. */
const FRESH_SECONDS = 60

/** Reads an entry of the offline slice without sending a request. */
export function useOfflineEntry<Name extends EntryName>(name: Name) {
  const data: OfflineData[Name] | undefined = useAppSelector(
    (state) => state.offline.entries[name]?.value,
  )
  const fulfilledTimeStamp = useAppSelector((state) => state.offline.receivedAt[name])
  return { data, currentData: data, fulfilledTimeStamp }
}

/** Returns a part of `GET /sync` in the shape of a query's result, and keeps it current. */
export function useSyncedPart<Name extends SyncPart>(name: Name) {
  const { error, isError, isFetching } = useSyncPartQuery(name, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
  })
  const dispatch = useAppDispatch()
  // The parts fail together, so a retry covers all of them.
  const refetch = useCallback(() => dispatch(refetchParts()), [dispatch])
  return { ...useOfflineEntry(name), error, isError, isFetching, refetch }
}

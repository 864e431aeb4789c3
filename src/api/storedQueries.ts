import { skipToken } from '@reduxjs/toolkit/query'
import { useMemo } from 'react'

import { compareStarts, isPast, listScheduleItems } from '../redux/offline/schedule'
import { useOfflineEntry, useSyncedPart } from '../redux/offline/useSyncedPart'
import { isDenial } from './errors'
import {
  useGetBranchUpdateQuery,
  useGetClosureQuery,
  useGetRegistrationQuery,
  type Period,
} from './generated'
import {
  useBranchUpdatePagesInfiniteQuery,
  useRegistrationPagesInfiniteQuery,
} from './infiniteEndpoints'
import { useInfiniteList } from './useInfiniteList'

// These hooks return a query's result with data from the offline slice, so they work offline.

/** Returns the sessions of the upcoming registrations that have not ended, in order. */
export function useSchedule() {
  const query = useSyncedPart('upcomingRegistrations')
  const registrations = query.data
  const importedItems = useOfflineEntry('importedSchedule').data
  const items = useMemo(() => {
    if (!registrations && !importedItems?.length) return undefined
    return [...(registrations ?? []).flatMap(listScheduleItems), ...(importedItems ?? [])]
      .filter(({ endsAt }) => !isPast(endsAt))
      .sort(compareStarts)
  }, [importedItems, registrations])
  return { ...query, data: items, currentData: items }
}

export function useRegistrations(period: Period) {
  const upcoming = useSyncedPart('upcomingRegistrations')
  const pastPages = useRegistrationPagesInfiniteQuery(period === 'past' ? { period } : skipToken)
  const past = { ...useInfiniteList(pastPages), ...useOfflineEntry('pastRegistrations') }
  return period === 'past' ? past : upcoming
}

export function useBranchUpdates() {
  const query = useInfiniteList(useBranchUpdatePagesInfiniteQuery({}))
  return { ...query, ...useOfflineEntry('branchUpdates') }
}

export function useRegistration(id: string) {
  return selectNewestRecord(id, useGetRegistrationQuery({ id }), [
    useOfflineEntry('upcomingRegistrations'),
    useOfflineEntry('pastRegistrations'),
  ])
}

export function useBranchUpdate(id: string) {
  return selectNewestRecord(id, useGetBranchUpdateQuery({ id }), [
    useOfflineEntry('latestUpdates'),
    useOfflineEntry('branchUpdates'),
  ])
}

export function useClosure(id: string) {
  return selectNewestRecord(id, useGetClosureQuery({ id }), [useOfflineEntry('closures')])
}

type Result<Data> = { currentData?: Data; fulfilledTimeStamp?: number }
type RecordQuery<Item> = Result<Item> & {
  error?: unknown
  isFetching: boolean
  refetch: () => unknown
}

/** Returns the record `id` from its own query or from one of `lists`, whichever is newer. */
function selectNewestRecord<Item extends { id: string }>(
  id: string,
  query: RecordQuery<Item>,
  lists: Result<Item[]>[],
) {
  const listedResults = lists.map(({ currentData, fulfilledTimeStamp }) => ({
    currentData: currentData?.find((record) => record.id === id),
    fulfilledTimeStamp,
  }))
  const newestResult = [query, ...listedResults]
    .filter((result) => result.currentData !== undefined && !isDenial(query.error))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .at(0)

  return {
    data: newestResult?.currentData,
    currentData: newestResult?.currentData,
    error: query.error,
    fulfilledTimeStamp: newestResult?.fulfilledTimeStamp,
    isFetching: query.isFetching,
    refetch: query.refetch,
  }
}

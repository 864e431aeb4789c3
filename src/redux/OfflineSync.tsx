import { useEffect } from 'react'

import { useGetMeQuery } from '../api/generated'
import { useRegistrations, useSchedule } from '../api/storedQueries'
import type { useInfiniteList } from '../api/useInfiniteList'
import { useRefetchTriggers } from './useRefetchTriggers'

/**
 * Subscribes for the whole session to the queries that must be readable offline. They are thus
 * stored before their screens are first opened, and RTK Query never evicts them.
 */
export function OfflineSync() {
  useGetMeQuery()
  useAllPages(useSchedule())
  useAllPages(useRegistrations('upcoming'))
  useRegistrations('past')
  useRefetchTriggers()
  return null
}

function useAllPages({ data, fetchNextPage, isError }: ReturnType<typeof useInfiniteList>) {
  useEffect(() => {
    if (data && !isError) fetchNextPage()
  }, [data, fetchNextPage, isError])
}

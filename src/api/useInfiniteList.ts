import type { SerializedError } from '@reduxjs/toolkit'
import { useCallback, useMemo } from 'react'

import type { ApiError } from './errors'

type InfiniteQueryResult<Item> = {
  currentData?: { pages: { items: Item[]; totalCount?: number }[] }
  error?: ApiError | SerializedError
  fulfilledTimeStamp?: number
  hasNextPage: boolean
  isError: boolean
  isFetching: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
  refetch: () => Promise<unknown>
}

/**
 * Reads the result of a hook from infiniteEndpoints.ts as one list. `data` is undefined until the
 * first page for the query's arguments has loaded. A refetch reloads every page.
 */
export function useInfiniteList<Item>(query: InfiniteQueryResult<Item>) {
  const { currentData, fetchNextPage, hasNextPage, isFetching } = query

  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData])
  const fetchNextPageIfIdle = useCallback(() => {
    if (hasNextPage && !isFetching) fetchNextPage()
  }, [fetchNextPage, hasNextPage, isFetching])

  return {
    data: items,
    currentData: items,
    totalCount: currentData?.pages[0].totalCount,
    error: query.error,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    hasNextPage,
    isError: query.isError,
    isFetching,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: fetchNextPageIfIdle,
    refetch: query.refetch,
  }
}

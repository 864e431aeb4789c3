import { skipToken } from '@reduxjs/toolkit/query'
import { useCallback, useMemo } from 'react'

import type { ApiRequest } from './baseApi'
import { api, type addTagTypes } from './generated'

type Page<Item> = { items: Item[]; nextCursor: string | null; totalCount?: number }

type ListEndpoint<Args, Item> = { name: string; Types: { QueryArg: Args; ResultType: Page<Item> } }

type ListDefinition = {
  query(args: object): ApiRequest
  providesTags?: (typeof addTagTypes)[number][]
}

type ListArgs = { endpointName: string; args: object }

// The generator emits no infinite queries, so this one runs the request of any generated list.
const { useListPagesInfiniteQuery, util } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<unknown>, ListArgs, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) =>
        getDefinition(queryArg.endpointName).query({ ...queryArg.args, cursor: pageParam }),
      providesTags: (_pages, _error, { endpointName }) =>
        getDefinition(endpointName).providesTags ?? [],
    }),
  }),
})

/** `enhanceEndpoints` is RTK Query's only public access to an endpoint's definition. */
function getDefinition(endpointName: string): ListDefinition {
  let result: unknown
  api.enhanceEndpoints({
    endpoints: { [endpointName]: (definition: unknown) => (result = definition) },
  })
  return result as ListDefinition
}

/**
 * Reads a cursor-paginated endpoint, such as `api.endpoints.listNotifications`, as one list.
 * `data` is undefined until the first page for `args` has loaded. A refetch reloads every page.
 */
export function useInfiniteList<Args extends { cursor?: string | null }, Item>(
  endpoint: ListEndpoint<Args, Item>,
  args: NoInfer<Omit<Args, 'cursor'>> | typeof skipToken,
) {
  const query = useListPagesInfiniteQuery(
    args === skipToken ? skipToken : { endpointName: endpoint.name, args },
  )
  const { currentData, fetchNextPage, hasNextPage, isFetching } = query

  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items as Item[]),
    [currentData],
  )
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

/** Returns a thunk that edits the cached pages of a `useInfiniteList` query, if it has loaded. */
export function updateListPages<Args extends { cursor?: string | null }, Item>(
  endpoint: ListEndpoint<Args, Item>,
  args: NoInfer<Omit<Args, 'cursor'>>,
  editPages: (pages: Page<Item>[]) => void,
) {
  return util.updateQueryData('listPages', { endpointName: endpoint.name, args }, ({ pages }) => {
    editPages(pages as Page<Item>[])
  })
}

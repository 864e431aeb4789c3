import { isDenial } from './errors'
import {
  api,
  useGetBranchUpdateQuery,
  useGetClosureQuery,
  useGetRegistrationQuery,
  useListBranchUpdatesQuery,
  type Period,
} from './generated'
import {
  useRegistrationPagesInfiniteQuery,
  useSchedulePagesInfiniteQuery,
} from './infiniteEndpoints'
import { useInfiniteList } from './useInfiniteList'

// Screens read offline data through these hooks, because only these arguments are kept stored.

export const SCHEDULE_ARGS = { limit: 200 }
const LATEST_UPDATES_ARGS = { limit: 3 }

export function useSchedule() {
  return useInfiniteList(useSchedulePagesInfiniteQuery(SCHEDULE_ARGS))
}

export function useRegistrations(period: Period) {
  return useInfiniteList(useRegistrationPagesInfiniteQuery({ period }))
}

/** Returns the registration from its own request or from a stored list, whichever is newer. */
export function useRegistration(id: string) {
  const detail = useGetRegistrationQuery({ id })
  const lists = [useRegistrations('upcoming'), useRegistrations('past')]

  const listedResults = lists.map(({ data, fulfilledTimeStamp }) => ({
    currentData: data?.find((registration) => registration.id === id),
    fulfilledTimeStamp,
  }))
  const newestResult = [detail, ...listedResults]
    .filter((result) => result.currentData !== undefined && !isDenial(detail.error))
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .at(0)

  return {
    data: newestResult?.currentData,
    currentData: newestResult?.currentData,
    error: detail.error,
    fulfilledTimeStamp: newestResult?.fulfilledTimeStamp,
    isFetching: detail.isFetching,
    refetch: detail.refetch,
  }
}

export function useLatestUpdates() {
  return useListBranchUpdatesQuery(LATEST_UPDATES_ARGS)
}

/** Returns the update from its own request or, until that succeeds, from the latest updates. */
export function useBranchUpdate(id: string) {
  const detail = useGetBranchUpdateQuery({ id })
  const list = api.endpoints.listBranchUpdates.useQueryState(LATEST_UPDATES_ARGS)
  const listedUpdate = list.currentData?.items.find((update) => update.id === id)
  if (detail.currentData || !listedUpdate || isDenial(detail.error)) return detail
  return { ...detail, currentData: listedUpdate, fulfilledTimeStamp: list.fulfilledTimeStamp }
}

/** Returns the closure from its own request or, until that succeeds, from Home's list. */
export function useClosure(id: string) {
  const detail = useGetClosureQuery({ id })
  const { currentData: closures, fulfilledTimeStamp } = api.endpoints.listClosures.useQueryState()
  const listedClosure = closures?.find((closure) => closure.id === id)
  if (detail.currentData || !listedClosure || isDenial(detail.error)) return detail
  return { ...detail, currentData: listedClosure, fulfilledTimeStamp }
}

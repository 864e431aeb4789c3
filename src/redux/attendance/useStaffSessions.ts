import { useListSessionsQuery } from '../../api/generated'
import { useAppSelector } from '../hooks'

/** Returns the stored session list, which is readable offline, and refreshes it. */
export function useStaffSessions() {
  const { error, isFetching, refetch } = useListSessionsQuery()
  const list = useAppSelector((state) => state.encrypted.rosters.sessionList)
  return {
    currentData: list?.sessions,
    fulfilledTimeStamp: list?.fetchedAt,
    error,
    isFetching,
    refetch,
  }
}

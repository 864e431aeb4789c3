import { useGetRosterQuery } from '../../../api/generated'
import type { QueryResult } from '../../../components'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { selectRoster } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** Polling fetches the marks that other devices take for the same session. */
const POLLING_INTERVAL_MS = 30_000

/** Returns the stored roster, which is readable offline, and refreshes it. */
export function useRoster(sessionId: string): QueryResult<StoredRoster> {
  const { error, isFetching, refetch } = useGetRosterQuery(
    { id: sessionId },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  )
  const roster = useAppSelector((state) => selectRoster(state, sessionId))
  return { currentData: roster, fulfilledTimeStamp: roster?.fetchedAt, error, isFetching, refetch }
}

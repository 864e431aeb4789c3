import { useEffect } from 'react'

import { api, useListSessionsQuery, type SessionResponse } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { selectRoster, selectSheetSet } from '../../../redux/attendance/selectors'
import { getPeriod, isOnDay } from '../../../redux/attendance/sessionPeriods'
import { useAppDispatch } from '../../../redux/hooks'
import type { AppThunk } from '../../../redux/store'
import { getSheetAccess } from '../safety/getSheetAccess'

const POLLING_INTERVAL_MS = 15 * 60_000
const MAX_AGE_MS = 10 * 60_000

/** Downloads the rosters and safety sheets of the user's sessions today and tomorrow. */
export function useRosterPrefetch(): void {
  const dispatch = useAppDispatch()
  const { currentData: sessions, fulfilledTimeStamp } = useListSessionsQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
    skip: !useMe().features.includes('attendance'),
  })

  useEffect(() => {
    if (!sessions || !fulfilledTimeStamp) return
    for (const session of sessions) {
      const isTodayOrTomorrow = getPeriod(session) === 'today' || isOnDay(session, 1)
      if (session.isAssigned && session.hasRoster && isTodayOrTomorrow) {
        dispatch(prefetchSession(session, fulfilledTimeStamp))
      }
    }
  }, [dispatch, fulfilledTimeStamp, sessions])
}

function prefetchSession(session: SessionResponse, now: number): AppThunk {
  const { id } = session
  const isStale = (copy?: { fetchedAt: number }) => !copy || now - copy.fetchedAt > MAX_AGE_MS
  const options = { forceRefetch: true, subscribe: false }
  return (dispatch, getState) => {
    if (isStale(selectRoster(getState(), id))) {
      dispatch(api.endpoints.getRoster.initiate({ id }, options))
    }
    if (getSheetAccess(session, now) === 'open' && isStale(selectSheetSet(getState(), id))) {
      dispatch(api.endpoints.getSafetySheets.initiate({ id }, options))
    }
  }
}

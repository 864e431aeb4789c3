import { useEffect } from 'react'

import { useGetSafetySheetsQuery } from '../../../api/generated'
import { useNow } from '../../../components'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'
import { getSheetAccess } from './getSheetAccess'

const ACCESS_CHECK_INTERVAL_MS = 10_000
const MAX_AGE_SECONDS = 60

/** Returns the stored sheets, which are readable offline, and refreshes them while permitted. */
export function useSafetySheets({ session, persons }: StoredRoster) {
  const access = getSheetAccess(session, useNow(ACCESS_CHECK_INTERVAL_MS))
  const { error, isFetching, refetch } = useGetSafetySheetsQuery(
    { id: session.id },
    { refetchOnMountOrArgChange: MAX_AGE_SECONDS, skip: access !== 'open' },
  )
  const sheetSet = useAppSelector((state) => selectSheetSet(state, session.id))
  const sheetPersonIds = new Set(sheetSet?.sheets.map(({ personId }) => personId))
  const missingCount = persons.filter(({ id }) => !sheetPersonIds.has(id)).length
  const canRefetch = access === 'open' && sheetSet !== undefined

  // Someone who joined the roster after the download has no sheet yet.
  useEffect(() => {
    if (canRefetch && missingCount > 0) refetch()
  }, [canRefetch, missingCount, refetch])

  const query = {
    currentData: sheetSet?.sheets,
    fulfilledTimeStamp: sheetSet?.fetchedAt,
    error,
    isFetching,
    refetch,
  }
  return { access, isComplete: missingCount === 0, query }
}

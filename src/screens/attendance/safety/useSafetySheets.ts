import { useGetSafetySheetsQuery, type SessionResponse } from '../../../api/generated'
import { useNow } from '../../../components'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'
import { getSheetAccess } from './getSheetAccess'

const ACCESS_CHECK_INTERVAL_MS = 10_000
const MAX_AGE_SECONDS = 60

/** Returns the stored sheets, which are readable offline, and refreshes them while permitted. */
export function useSafetySheets(session: SessionResponse) {
  const access = getSheetAccess(session, useNow(ACCESS_CHECK_INTERVAL_MS))
  const { error, isFetching, refetch } = useGetSafetySheetsQuery(
    { id: session.id },
    { refetchOnMountOrArgChange: MAX_AGE_SECONDS, skip: access !== 'open' },
  )
  const sheetSet = useAppSelector((state) => selectSheetSet(state, session.id))
  const query = {
    currentData: sheetSet?.sheets,
    fulfilledTimeStamp: sheetSet?.fetchedAt,
    error,
    isFetching,
    refetch,
  }
  return { access, query }
}

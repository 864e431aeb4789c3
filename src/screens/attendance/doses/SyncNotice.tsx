import { useTranslation } from 'react-i18next'

import { useGetSafetySheetsQuery } from '../../../api/generated'
import { Notice, useNow } from '../../../components'
import { formatTimeAgo } from '../../../formatting'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppSelector } from '../../../redux/hooks'

type Props = { sessionId: string }

/** Refetches the session's doses, and shows a warning until the request succeeds. */
export function SyncNotice({ sessionId }: Props) {
  const { t } = useTranslation('safety')
  const now = useNow(10_000)
  const isOnline = useIsOnline()
  const { isFetching, isError } = useGetSafetySheetsQuery(
    { id: sessionId },
    { refetchOnMountOrArgChange: true },
  )
  const fetchedAt = useAppSelector((state) => selectSheetSet(state, sessionId)?.fetchedAt)
  if (fetchedAt === undefined) return null

  const syncText = t('doses.lastSynced', {
    age: formatTimeAgo(fetchedAt, Math.max(now, fetchedAt)),
  })
  if (isOnline && !isFetching && !isError) {
    return <Notice tone="success" icon="cloud-check-outline" message={syncText} />
  }
  const isChecking = isOnline && isFetching
  return (
    <Notice
      tone={isChecking ? 'neutral' : 'error'}
      icon={isChecking ? 'cloud-sync-outline' : 'cloud-off-outline'}
      title={syncText}
      message={t(isChecking ? 'doses.checking' : 'doses.mayBeMissing')}
    />
  )
}

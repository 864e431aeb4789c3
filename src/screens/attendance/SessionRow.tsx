import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { SessionResponse } from '../../api/generated'
import { DateBadge, ListRow, type TagProps } from '../../components'
import { formatTimeRange, joinDetails } from '../../formatting'
import { selectMarkedCount } from '../../redux/attendance/headCount'
import {
  selectIsSubmissionQueued,
  selectQueuedMarks,
  selectRoster,
  selectSheetSet,
} from '../../redux/attendance/selectors'
import { useAppSelector } from '../../redux/hooks'
import { getSheetAccess } from './safety/getSheetAccess'

type Props = { session: SessionResponse }

export function SessionRow({ session }: Props) {
  const { t } = useTranslation('attendance')
  const navigation = useNavigation()
  const { id, title, room, startsAt, endsAt, timezone, participantCount, submittedAt } = session
  const markedCount = useAppSelector((state) => selectMarkedCount(state, session))
  const isStored = useAppSelector((state) => selectRoster(state, id) !== undefined)
  const hasSheets = useAppSelector((state) => selectSheetSet(state, id) !== undefined)
  const hasQueuedChanges = useAppSelector(
    (state) => selectQueuedMarks(state, id).length > 0 || selectIsSubmissionQueued(state, id),
  )

  function getProgressTag(): TagProps {
    if (session.cancelledAt) return { label: t('sessions.cancelled'), tone: 'error' }
    if (submittedAt) return { label: t('submit.submitted'), tone: 'success', icon: 'check' }
    if (markedCount === 0) return { label: t('sessions.people', { count: participantCount }) }
    return { label: t('roster.progress', { markedCount, totalCount: participantCount }) }
  }

  function getStorageTag(): TagProps {
    const access = getSheetAccess(session, Date.now())
    const needsSheets = access === 'early' || access === 'open'
    return needsSheets && !hasSheets
      ? { label: t('sessions.storedWithoutSheets'), icon: 'cellphone-information' }
      : { label: t('sessions.stored'), icon: 'cellphone-check' }
  }

  const tags = [getProgressTag()]
  if (hasQueuedChanges) {
    tags.push({ label: t('sync.waiting'), tone: 'warning', icon: 'cloud-sync-outline' })
  } else if (isStored) {
    tags.push(getStorageTag())
  }

  return (
    <ListRow
      chevron
      title={title}
      titleVariant="heading"
      subtitle={joinDetails(formatTimeRange(startsAt, endsAt, timezone), room)}
      tags={tags}
      leading={<DateBadge instant={startsAt} timeZone={timezone} />}
      onPress={() => navigation.navigate('Roster', { sessionId: id })}
    />
  )
}

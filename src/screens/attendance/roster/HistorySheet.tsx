import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  useListAttendanceEventsQuery,
  type AttendanceEventResponse,
  type RosterPerson,
  type SessionResponse,
} from '../../../api/generated'
import { BottomSheet, Button, ListRow, ListSkeleton, Notice, QueryView } from '../../../components'
import { formatFullName, formatTime, joinDetails } from '../../../formatting'
import { markPerson } from '../../../redux/attendance/actions'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppDispatch } from '../../../redux/hooks'
import { spacing } from '../../../theme'
import { describeChange } from '../describeChange'
import { describeSession } from '../describeSession'
import { UndoPickupSheet } from '../pickup/UndoPickupSheet'
import { usePersonAttendance } from './usePersonAttendance'
import { useSessionPhase } from './useSessionPhase'

type Props = { session: SessionResponse; person: RosterPerson; onClose: () => void }

/** A person's marks and pickups, with the correction that applies. Corrections work offline. */
export function HistorySheet({ session, person, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const [isUndoing, setIsUndoing] = useState(false)
  const { lockReason } = useSessionPhase(session)
  const { isQueued, pickedUpAt } = usePersonAttendance(session.id, person.id)
  const isAvailable = isOnline && !isQueued
  const query = useListAttendanceEventsQuery(
    { id: session.id, personId: person.id },
    { skip: !isAvailable },
  )

  function clearMark() {
    dispatch(markPerson(session, person, null))
    onClose()
  }

  function renderCorrection() {
    if (lockReason) return null
    if (!pickedUpAt)
      return <Button variant="outline" label={t('history.clear')} onPress={clearMark} />
    return (
      session.isAssigned && (
        <Button variant="outline" label={t('undo.title')} onPress={() => setIsUndoing(true)} />
      )
    )
  }

  function renderEvent(event: AttendanceEventResponse) {
    const { id, mark, adultName, reason, occurredAt, userName, isFlagged } = event
    return (
      <ListRow
        key={id}
        title={describeChange({ mark, pickupAdultName: adultName, undoReason: reason })}
        subtitle={joinDetails(formatTime(occurredAt, session.timezone), userName)}
        tags={isFlagged ? [{ label: t('pickup.flagged'), tone: 'error' }] : []}
      />
    )
  }

  return (
    <BottomSheet
      visible
      title={formatFullName(person)}
      subtitle={describeSession(session)}
      footer={renderCorrection()}
      onClose={onClose}>
      {isAvailable ? (
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {(events) => events.map(renderEvent)}
        </QueryView>
      ) : (
        <Notice
          icon="cloud-sync-outline"
          message={t('history.unavailable')}
          style={styles.notice}
        />
      )}
      {isUndoing && <UndoPickupSheet session={session} person={person} onClose={onClose} />}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
})

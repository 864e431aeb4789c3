import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { shallowEqual } from 'react-redux'

import { Notice } from '../../../components'
import { selectPersonAttendance } from '../../../redux/attendance/personAttendance'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { useAppSelector } from '../../../redux/hooks'
import { spacing } from '../../../theme'
import { FlaggedPickupNotice } from '../pickup/FlaggedPickupNotice'
import { MissingSheetsNotice } from '../safety/MissingSheetsNotice'
import { usePersonsByPresence } from './usePersonsByPresence'
import { useSessionPhase } from './useSessionPhase'

type Props = { roster: StoredRoster }

export function RosterNotices({ roster }: Props) {
  const { t } = useTranslation('attendance')
  const { session, persons } = roster
  const { lockReason, isPickupDue } = useSessionPhase(session)
  const childCount = usePersonsByPresence(session.id, 'here').filter(
    ({ isMinor }) => isMinor,
  ).length
  const flaggedPersons = useAppSelector(
    (state) =>
      persons.filter(({ id }) => selectPersonAttendance(state, session.id, id).isPickupFlagged),
    shallowEqual,
  )
  return (
    <>
      {flaggedPersons.map((person) => (
        <FlaggedPickupNotice
          key={person.id}
          sessionId={session.id}
          person={person}
          style={styles.notice}
        />
      ))}
      {session.cancelledAt && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          message={t('roster.cancelled')}
          style={styles.notice}
        />
      )}
      {isPickupDue && !session.cancelledAt && childCount > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('here.overdueCount', { count: childCount })}
          style={styles.notice}
        />
      )}
      {lockReason && (
        <Notice icon="lock-outline" message={t(`roster.${lockReason}`)} style={styles.notice} />
      )}
      {lockReason !== 'closed' && persons.length > 0 && (
        <MissingSheetsNotice roster={roster} style={styles.notice} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
})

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
import { useOverduePersons } from './useOverduePersons'
import { useSessionPhase } from './useSessionPhase'

type Props = { roster: StoredRoster }

export function RosterNotices({ roster }: Props) {
  const { t } = useTranslation('attendance')
  const { session, persons } = roster
  const { lockReason } = useSessionPhase(session)
  const overdueCount = useOverduePersons(session).length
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
      {!session.cancelledAt && overdueCount > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('here.overdueCount', { count: overdueCount })}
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

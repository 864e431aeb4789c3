import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import type { SessionResponse } from '../../api/generated'
import { ListSkeleton, Notice, SectionHeader, useNow } from '../../components'
import { getPeriod, hasEnded } from '../../redux/attendance/sessionPeriods'
import { useStaffSessions } from '../../redux/attendance/useStaffSessions'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { spacing } from '../../theme'
import { SectionFallback } from './SectionFallback'
import { ShiftCard } from './ShiftCard'
import { ShiftRow } from './ShiftRow'
import { TileRow } from './TileRow'
import { staffTiles } from './tiles'

const CLOCK_INTERVAL_MS = 30_000

type Props = { style: StyleProp<ViewStyle> }

/** Today's assigned sessions, led by the running or next one, and the staff tiles. */
export function StaffSection({ style }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const now = useNow(CLOCK_INTERVAL_MS)
  const query = useStaffSessions()
  const { data: counts } = useSyncedPart('staffCounts')
  const sessions = query.currentData?.filter(
    (session) => session.isAssigned && getPeriod(session) === 'today',
  )
  const leadSession = sessions?.find((session) => !hasEnded(session, now))
  const overdueTaskCount = counts?.overdueTaskCount ?? 0

  return (
    <View style={style}>
      <SectionHeader
        large
        title={t('shift.title')}
        action={{ label: t('shift.allSessions'), onPress: () => navigation.navigate('Attendance') }}
      />
      {!sessions && (
        <SectionFallback
          query={query}
          skeleton={<ListSkeleton rowCount={2} />}
          errorMessage={t('shift.failed')}
        />
      )}
      {sessions?.length === 0 && (
        <Notice icon="calendar-check-outline" message={t('shift.empty')} style={styles.lead} />
      )}
      {leadSession && <ShiftCard session={leadSession} now={now} style={styles.lead} />}
      {sessions?.map(
        (session) =>
          session !== leadSession && <ShiftRow key={session.id} session={session} now={now} />,
      )}
      <View style={styles.tools}>
        {overdueTaskCount > 0 && (
          <Notice
            tone="warning"
            message={t('shift.overdueTasks', { count: overdueTaskCount })}
            action={{ label: t('cards.view'), onPress: () => navigation.navigate('Tasks') }}
          />
        )}
        <TileRow
          tiles={staffTiles}
          counts={{
            attendance: sessions?.filter((session) => awaitsSubmission(session, now)).length,
            incidents: counts?.unresolvedIncidentCount,
            tasks: counts?.openTaskCount,
          }}
        />
      </View>
    </View>
  )
}

function awaitsSubmission(session: SessionResponse, now: number): boolean {
  const hasPersons = session.hasRoster && session.participantCount > 0
  return (
    hasPersons &&
    Date.parse(session.startsAt) <= now &&
    !session.submittedAt &&
    !session.cancelledAt
  )
}

const styles = StyleSheet.create({
  lead: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  tools: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
})

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { SessionResponse } from '../../api/generated'
import { ListRow, Text } from '../../components'
import { formatTime, joinDetails } from '../../formatting'
import { selectPersonsByPresence } from '../../redux/attendance/headCount'
import { hasEnded } from '../../redux/attendance/sessionPeriods'
import { useAppSelector } from '../../redux/hooks'
import { useHasLargeText } from '../../theme'
import { useShiftSummary } from './useShiftSummary'

type Props = { session: SessionResponse; now: number }

export function ShiftRow({ session, now }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const summary = useShiftSummary(session, now)
  const childCount = useAppSelector(
    (state) =>
      selectPersonsByPresence(state, session.id, 'here').filter(({ isMinor }) => isMinor).length,
  )
  const isPickupOverdue = childCount > 0 && hasEnded(session, now)
  const time = formatTime(session.startsAt, session.timezone)
  return (
    <ListRow
      title={session.title}
      titleVariant="heading"
      subtitle={joinDetails(hasLargeText && time, summary)}
      tags={
        isPickupOverdue
          ? [{ label: t('shift.notPickedUp', { number: childCount }), tone: 'error' }]
          : []
      }
      leading={
        !hasLargeText && (
          <Text variant="bodySmallMedium" style={styles.time}>
            {time}
          </Text>
        )
      }
      chevron={session.hasRoster}
      onPress={
        session.hasRoster
          ? () => navigation.navigate('Roster', { sessionId: session.id })
          : undefined
      }
    />
  )
}

const styles = StyleSheet.create({
  time: { minWidth: 62 },
})

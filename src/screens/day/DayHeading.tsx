import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { DayResponse, TimelineEntryResponse } from '../../api/generated'
import { Avatar, Notice, Row, Text, useExternalApps } from '../../components'
import { formatRelativeDay, formatTime, formatTimeRange, joinDetails } from '../../formatting'
import { spacing } from '../../theme'

type Props = { day: DayResponse }

export function DayHeading({ day }: Props) {
  const { t } = useTranslation('day')
  const { callPhone } = useExternalApps()
  const { person, session, status, timeline, timezone } = day
  const name = person.firstName
  const awaitsPickup = day.isMinor && status === 'here'
  const isFlagged = timeline.some(
    (entry) => entry.type === 'flagged_pickup' && !isUndone(entry, timeline),
  )
  const callAction = { label: t('call'), onPress: () => callPhone(day.branchPhone) }
  const schedule =
    awaitsPickup && !session.cancelledAt
      ? [
          formatRelativeDay(session.endsAt, timezone),
          t('pickupBy', { time: formatTime(day.aftercareEndsAt ?? session.endsAt, timezone) }),
        ]
      : [
          formatRelativeDay(session.startsAt, timezone),
          formatTimeRange(session.startsAt, session.endsAt, timezone),
        ]

  return (
    <>
      <Row style={styles.row}>
        <Avatar name={name} colorIndex={person.colorIndex} />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {t(`status.${status}`, { name })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(...schedule, session.room)}
          </Text>
        </View>
      </Row>
      {awaitsPickup && session.cancelledAt && (
        <Notice
          tone="warning"
          message={t('cancelled', { name })}
          action={callAction}
          style={styles.notice}
        />
      )}
      {isFlagged && (
        <Notice
          tone="error"
          message={t('flagged', { name })}
          action={callAction}
          style={styles.notice}
        />
      )}
    </>
  )
}

function isUndone(pickup: TimelineEntryResponse, timeline: TimelineEntryResponse[]): boolean {
  const laterEntries = timeline.slice(timeline.indexOf(pickup))
  return laterEntries.some(({ type, text }) => type === 'pickup_undo' && text === pickup.text)
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  text: { flex: 1 },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
})

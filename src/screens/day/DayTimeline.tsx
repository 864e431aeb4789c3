import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { DayResponse } from '../../api/generated'
import { IconButton, Text } from '../../components'
import { formatRelativeDay } from '../../formatting'
import { MIN_TOUCH_TARGET, spacing } from '../../theme'
import { TimelineEntry } from './TimelineEntry'

type Props = { day: DayResponse; onSelectSession: (sessionId: string) => void }

export function DayTimeline({ day, onSelectSession }: Props) {
  const { t } = useTranslation('day')
  const { session, timeline, timezone, previousSessionId, nextSessionId } = day
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {formatRelativeDay(session.startsAt, timezone)}
        </Text>
        {(previousSessionId ?? nextSessionId) !== null && (
          <>
            <IconButton
              icon="chevron-left"
              label={t('previous')}
              disabled={!previousSessionId}
              onPress={() => previousSessionId && onSelectSession(previousSessionId)}
            />
            <IconButton
              icon="chevron-right"
              label={t('next')}
              disabled={!nextSessionId}
              onPress={() => nextSessionId && onSelectSession(nextSessionId)}
            />
          </>
        )}
      </View>
      {timeline.length === 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {t(day.isMinor ? 'empty.child' : 'empty.adult')}
        </Text>
      )}
      {timeline.map((entry, index) => (
        <TimelineEntry
          key={index}
          entry={entry}
          timeZone={timezone}
          isLast={index === timeline.length - 1}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
})

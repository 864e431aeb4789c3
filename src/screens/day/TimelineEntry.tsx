import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { TimelineEntryResponse, TimelineEntryType } from '../../api/generated'
import { Text } from '../../components'
import { formatTime } from '../../formatting'
import { radii, spacing, useHasLargeText, useTheme, type ColorName } from '../../theme'

const DOT_COLORS: Partial<Record<TimelineEntryType, ColorName>> = {
  marked_absent: 'error',
  flagged_pickup: 'error',
  pickup_undo: 'warning',
}
const TIME_COLUMN_WIDTH = 60

type Props = { entry: TimelineEntryResponse; timeZone: string; isLast: boolean }

export function TimelineEntry({
  entry: { type, occurredAt, staffName, text },
  timeZone,
  isLast,
}: Props) {
  const { t } = useTranslation('day')
  const { colors } = useTheme()
  const hasLargeText = useHasLargeText()
  const width = TIME_COLUMN_WIDTH * useWindowDimensions().fontScale
  const time = (
    <Text variant="caption" color="textSecondary" style={[styles.time, { width }]}>
      {formatTime(occurredAt, timeZone)}
    </Text>
  )
  return (
    <View accessible style={styles.entry}>
      {!hasLargeText && time}
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[type] ?? 'success'] }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.separator }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        {hasLargeText && time}
        <Text variant="bodyMedium">{t(`timeline.${type}.title`, { staffName, text })}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`timeline.${type}.detail`, { staffName, text })}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  time: { paddingTop: spacing.xxs },
  track: { alignItems: 'center' },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  line: { flex: 1, width: 2, marginBottom: -6 },
  content: { flex: 1 },
  spacedContent: { paddingBottom: spacing.lg },
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BranchDetail, PeriodResponse } from '../../api/generated'
import { containsTime } from '../../branches/openingStatus'
import { Text } from '../../components'
import type { CalendarDate } from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, spacing, useStyles, type Theme } from '../../theme'
import { getBusynessLevel, listBusyHours, type BusyHour } from './busyness'
import { formatShortTime, HOUR_MS } from './timeline'

const MAX_BAR_HEIGHT = 72
const MIN_BAR_HEIGHT = 2
const MAX_LABEL_COUNT = 8
const LABEL_WIDTH = 32

type Props = {
  branch: BranchDetail
  date: CalendarDate
  window: PeriodResponse
  busyness: number[]
  now: number
}

export function BusynessChart({ branch: { timezone }, date, window, busyness, now }: Props) {
  const { t } = useTranslation('branch')
  const styles = useStyles(createStyles)
  const hours = listBusyHours(busyness, date, window, timezone)
  const currentHour = containsTime(window, now)
    ? hours.find(({ startTime }) => startTime <= now && now < startTime + HOUR_MS)
    : undefined
  const peakHour = [...hours].sort((a, b) => b.percent - a.percent).at(0)
  const labelInterval = Math.ceil(hours.length / MAX_LABEL_COUNT)

  function renderColumn(item: BusyHour, index: number) {
    const { hour, percent, startTime } = item
    const height = Math.max((MAX_BAR_HEIGHT * percent) / 100, MIN_BAR_HEIGHT)
    const time = formatShortTime(startTime, timezone)
    return (
      <View
        key={hour}
        accessible
        role="img"
        aria-label={t(`busyness.hour.${getBusynessLevel(percent)}`, { time })}
        style={styles.column}>
        <View style={styles.barFrame}>
          <View style={[styles.bar, item === currentHour && styles.currentBar, { height }]} />
        </View>
        {index % labelInterval === 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.label}>
            {hour % 12 || 12}
          </Text>
        )}
      </View>
    )
  }

  if (!peakHour?.percent) return null
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {currentHour
          ? t(`busyness.now.${getBusynessLevel(currentHour.percent)}`)
          : t('busyness.peak', { time: formatShortTime(peakHour.startTime, timezone) })}
      </Text>
      <View style={styles.chart}>{hours.map(renderColumn)}</View>
      <Text variant="caption" color="textSecondary">
        {t('busyness.source')}
      </Text>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    section: { gap: spacing.sm, padding: spacing.gutter },
    chart: { flexDirection: 'row' },
    column: { flex: 1, minWidth: 0, gap: spacing.xxs },
    barFrame: {
      height: MAX_BAR_HEIGHT,
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.xxs,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    bar: { borderTopLeftRadius: 2, borderTopRightRadius: 2, backgroundColor: colors.outline },
    currentBar: { backgroundColor: colors.accent },
    label: { width: LABEL_WIDTH, alignSelf: 'center' },
  })
}

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MonthlyVisits } from '../../api/generated'
import { Text } from '../../components'
import { formatCalendarDate, formatMonthName } from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, palette, spacing, useTheme } from '../../theme'

const MAX_BAR_HEIGHT = 56
const EMPTY_BAR_HEIGHT = 2

type Props = { months: MonthlyVisits[] }

export function VisitChart({ months }: Props) {
  const { t } = useTranslation('membership')
  const { colors } = useTheme()
  const maxCount = Math.max(...months.map(({ visitCount }) => visitCount))
  const latestMonth = months.filter(({ visitCount }) => visitCount > 0).pop()

  function renderColumn({ month, visitCount }: MonthlyVisits) {
    const bar = {
      height: Math.max((MAX_BAR_HEIGHT * visitCount) / maxCount, EMPTY_BAR_HEIGHT),
      backgroundColor: visitCount > 0 ? palette.blue.fill : colors.outline,
    }
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={t('visits.month', {
          count: visitCount,
          month: formatCalendarDate(month, 'month'),
        })}
        style={styles.column}>
        <Text variant="caption" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {visitCount}
        </Text>
        <View style={bar} />
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatCalendarDate(month, 'monthShort')}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('visits.title')}
        </Text>
        {latestMonth && (
          <Text variant="bodySmallMedium" color="link">
            {t('visits.latest', {
              total: latestMonth.visitCount,
              month: formatMonthName(latestMonth.month),
            })}
          </Text>
        )}
      </View>
      {latestMonth ? (
        <View style={styles.chart}>{months.map(renderColumn)}</View>
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t('visits.empty')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xxs },
})

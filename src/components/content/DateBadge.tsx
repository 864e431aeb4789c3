import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  formatDate,
  formatUnambiguousMonth,
  getCalendarDate,
  getToday,
  isWithinComingWeek,
  type Instant,
} from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, useStyles, type Theme } from '../../theme'
import { Text } from '../core/Text'

type Props = { instant: Instant; timeZone: string }

/** The day of the month under "Today", its weekday or, beyond the coming week, its month. */
export function DateBadge({ instant, timeZone }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)

  function getCaption(): string {
    if (!isWithinComingWeek(instant, timeZone)) return formatUnambiguousMonth(instant, timeZone)
    const isToday = getCalendarDate(instant, timeZone) === getToday(timeZone)
    return isToday ? t('dates.today') : formatDate(instant, timeZone, 'weekday')
  }

  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(instant, timeZone, 'weekdayLong')}
      style={styles.badge}>
      <Text
        variant="tag"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.caption}>
        {getCaption()}
      </Text>
      <Text variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {formatDate(instant, timeZone, 'day')}
      </Text>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    badge: {
      minWidth: 46,
      alignItems: 'center',
      padding: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    caption: { fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
  })
}

import { StyleSheet, View } from 'react-native'
import { formatDate, type Instant } from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, useStyles, type Theme } from '../../theme'
import { Text } from '../core/Text'

type Props = { instant: Instant; timeZone: string }

export function DateBadge({ instant, timeZone }: Props) {
  const styles = useStyles(createStyles)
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
        style={styles.weekday}>
        {formatDate(instant, timeZone, 'weekday')}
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
    weekday: { fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
  })
}

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, useStyles, type Theme } from '../../theme'
import { Text } from './Text'

type Props = { count: number; style?: StyleProp<ViewStyle> }

const MAX_DISPLAYED_COUNT = 99

/** Hidden at zero and from screen readers: include the count in the enclosing control's label. */
export function CountBadge({ count, style }: Props) {
  const styles = useStyles(createStyles)
  if (count === 0) {
    return null
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    badge: {
      minWidth: 18,
      minHeight: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  })
}

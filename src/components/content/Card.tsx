import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { radii, shadows, spacing, useStyles, type Theme } from '../../theme'
import { Touchable } from '../core/Touchable'

type Props = {
  /** Full-bleed artwork above the padded content. */
  cover?: ReactNode
  onPress?: () => void
  'aria-label'?: string
  style?: StyleProp<ViewStyle>
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Card({
  cover,
  onPress,
  'aria-label': ariaLabel,
  style,
  contentStyle,
  children,
}: Props) {
  const styles = useStyles(createStyles)
  const content = (
    <>
      {cover ? <View style={styles.cover}>{cover}</View> : null}
      <View style={[styles.content, contentStyle]}>{children}</View>
    </>
  )
  if (!onPress) {
    return <View style={[styles.card, style]}>{content}</View>
  }
  return (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={[styles.card, style]}>
      {content}
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
    cover: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    content: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  })
}

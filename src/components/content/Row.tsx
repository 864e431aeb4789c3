import type { ReactNode } from 'react'
import { StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { spacing, useStyles, type Theme } from '../../theme'
import { Touchable } from '../core/Touchable'

export type RowProps = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> & {
  onPress?: () => void
  /** Removes the gutter and the separator, for a row inside padded content. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The frame of a full-width list row: gutters, a separator and an optional press handler. */
export function Row({ onPress, flush, style, children, ...pressableProps }: RowProps) {
  const styles = useStyles(createStyles)
  const rowStyle = [styles.row, flush && styles.flush, style]
  if (!onPress) {
    return <View style={rowStyle}>{children}</View>
  }
  return (
    <Touchable {...pressableProps} onPress={() => onPress()} style={rowStyle}>
      {children}
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: 13,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    flush: { paddingHorizontal: 0, paddingVertical: spacing.xs, borderBottomWidth: 0 },
  })
}

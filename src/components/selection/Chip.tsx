import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_TARGET, radii, spacing, useStyles, type Theme } from '../../theme'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

type Props = {
  label: string
  selected: boolean
  onPress: () => void
  /** A `button` chip opens a sheet and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button'
  'aria-label'?: string
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  'aria-label': ariaLabel = label,
}: Props) {
  const styles = useStyles(createStyles)
  const color = selected ? 'onPrimary' : 'text'
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="bodySmallMedium" color={color} style={styles.label}>
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    touchTarget: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
    chip: {
      minWidth: MIN_TOUCH_TARGET,
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.pill,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1, fontSize: 13 },
  })
}

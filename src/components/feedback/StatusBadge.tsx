import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { radii, spacing, tones, useTheme } from '../../theme'
import { Icon, type IconName } from '../core/Icon'

type Props = {
  tone: 'success' | 'warning' | 'error'
  /** Without it, the badge shows a spinner. */
  icon?: IconName
}

/** The large disc above the result of a request. */
export function StatusBadge({ tone, icon }: Props) {
  const { colors } = useTheme()
  const { background, foreground } = tones[tone]
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} size={40} color={foreground} />
      ) : (
        <ActivityIndicator size="large" color={colors[foreground]} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
})

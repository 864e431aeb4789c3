import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_TARGET, type ColorName } from '../../theme'
import { CountBadge } from './CountBadge'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  badgeCount?: number
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  disabled,
  style,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} color={disabled ? 'outline' : color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, right: 2 },
})

import { useContext } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { FormLockContext, LOCKED_STYLE } from './FormLockContext'

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** A Pressable that dims while pressed and has the `button` role by default. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }: Props) {
  const isLocked = useContext(FormLockContext)
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isLocked || disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isLocked && LOCKED_STYLE]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})

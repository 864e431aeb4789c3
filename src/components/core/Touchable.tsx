import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** A Pressable that dims while pressed and has the `button` role by default. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})

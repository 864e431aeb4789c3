import { StyleSheet } from 'react-native'
import { MIN_TOUCH_TARGET, spacing, type ColorName } from '../../theme'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

type Props = {
  label: string
  'aria-label'?: string
  color: ColorName
  /** Gives the action its own line, below the message. */
  isWrapped: boolean
  onPress: () => void
}

/** The underlined action at the end of a tinted message. */
export function NoticeAction({ label, color, isWrapped, onPress, ...touchableProps }: Props) {
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.action, isWrapped && styles.wrappedAction]}>
      <Text variant="buttonSmall" color={color} align="right" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  action: {
    maxWidth: '35%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  wrappedAction: { width: '100%', maxWidth: '100%', marginTop: -spacing.md },
  label: { textDecorationLine: 'underline' },
})

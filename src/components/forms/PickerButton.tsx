import { Keyboard, StyleSheet } from 'react-native'

import { spacing, useStyles } from '../../theme'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { createInputStyles } from './inputStyles'

type Props = {
  label: string
  value?: string
  placeholder: string
  icon: IconName
  invalid: boolean
  onPress: () => void
}

/** A button styled as an input, for a field whose value is chosen in a dialog or sheet. */
export function PickerButton({ label, value, placeholder, icon, invalid, onPress }: Props) {
  const inputStyles = useStyles(createInputStyles)
  const text = value || placeholder

  function openPicker() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={openPicker}
      style={[inputStyles.box, styles.button, invalid && inputStyles.invalid]}>
      <Text color={value ? 'text' : 'textSecondary'} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flex: 1 },
})

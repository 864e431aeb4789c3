import { useContext, useState, type ComponentRef, type Ref } from 'react'
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native'
import { useStyles, useTheme } from '../../theme'
import { FormLockContext, LOCKED_STYLE } from '../core/FormLockContext'
import { createInputStyles } from './inputStyles'

type Props = TextInputProps & {
  ref?: Ref<ComponentRef<typeof TextInput>>
  'aria-label': string
  invalid?: boolean
}

const MULTILINE_MIN_HEIGHT = 104
const MULTILINE_MAX_HEIGHT = 220

/** A themed TextInput. Forms use TextField, which adds the label and validation. */
export function Input({ invalid, style, onFocus, onBlur, ...inputProps }: Props) {
  const { colors, isDark } = useTheme()
  const styles = useStyles(createInputStyles)
  const { fontScale } = useWindowDimensions()
  const multilineMinHeight = Math.min(MULTILINE_MIN_HEIGHT * fontScale, MULTILINE_MAX_HEIGHT)
  const isLocked = useContext(FormLockContext)
  const [isFocused, setIsFocused] = useState(false)
  return (
    <TextInput
      editable={!isLocked}
      aria-disabled={isLocked}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
      style={[
        styles.box,
        styles.text,
        inputProps.multiline && [
          styles.multiline,
          { minHeight: multilineMinHeight, maxHeight: MULTILINE_MAX_HEIGHT },
        ],
        isFocused && styles.focused,
        invalid && styles.invalid,
        isLocked && LOCKED_STYLE,
        style,
      ]}
    />
  )
}

import { useEffect } from 'react'
import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, type TextInputProps } from 'react-native'
import { Text } from '../core/Text'
import { FieldFrame } from './FieldFrame'
import { Input } from './Input'
import { useFieldController, type FieldProps } from './useFieldController'

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<Values, Name> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'maxLength'> & {
    /** Limit in Unicode code points. Longer text is kept and fails validation. */
    maxLength?: number
    /** Rewrites the text on every change, such as to group a card number's digits. */
    formatText?: (text: string) => string
  }

function countCodePoints(text: string): number {
  return [...text].length
}

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const {
    control,
    name,
    required,
    rules,
    label,
    hint,
    maxLength = Infinity,
    formatText,
    ...inputProps
  } = props
  const { t } = useTranslation('common')
  const { field, error, containerRef, inputRef, scrollToField } = useFieldController(
    props,
    getLengthError,
  )
  const text: string = field.value ?? ''
  const length = countCodePoints(text)
  // The length error shows while typing; other errors wait for the form's validation.
  const lengthError = getLengthError(text)
  const visibleError = lengthError ?? error
  const hasCounter = lengthError !== undefined || (inputProps.multiline && maxLength < Infinity)

  // iOS scrolls a focused input above the keyboard only if it has a single line.
  useEffect(() => {
    if (!inputProps.multiline) return
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) scrollToField()
    })
    return () => subscription.remove()
  }, [inputProps.multiline, inputRef, scrollToField])

  function getLengthError(value: unknown): string | undefined {
    return countCodePoints(String(value)) > maxLength
      ? t('form.tooLong', { max: maxLength })
      : undefined
  }

  return (
    <FieldFrame
      ref={containerRef}
      label={label}
      hint={hint}
      error={visibleError}
      counter={
        hasCounter && (
          <Text
            variant="caption"
            color={lengthError ? 'error' : 'textSecondary'}>{`${length}/${maxLength}`}</Text>
        )
      }>
      <Input
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        accessibilityHint={visibleError ?? hint}
        invalid={visibleError !== undefined}
        value={text}
        onBlur={field.onBlur}
        onChangeText={(nextText) => field.onChange(formatText ? formatText(nextText) : nextText)}
      />
    </FieldFrame>
  )
}

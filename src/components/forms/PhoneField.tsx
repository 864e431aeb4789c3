import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useMe } from '../../api/MeContext'
import { formatPhoneNumber, isPossiblePhoneNumber } from '../../formatting'
import { FieldFrame } from './FieldFrame'
import { Input } from './Input'
import { useFieldController, type FieldProps } from './useFieldController'

export function PhoneField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name>,
) {
  const { t } = useTranslation('common')
  const { phoneRegion } = useMe()
  const { field, error, containerRef, inputRef } = useFieldController(props, (value) =>
    isPossiblePhoneNumber(String(value), phoneRegion) ? undefined : t('form.invalidPhone'),
  )
  const text: string = field.value ?? ''

  // Formatting while typing would move the caret during an edit in the middle of the number.
  function formatOnBlur() {
    field.onChange(formatPhoneNumber(text, phoneRegion))
    field.onBlur()
  }

  return (
    <FieldFrame ref={containerRef} label={props.label} hint={props.hint} error={error}>
      <Input
        ref={inputRef}
        aria-label={props.label}
        accessibilityHint={error ?? props.hint}
        autoComplete="tel"
        inputMode="tel"
        invalid={error !== undefined}
        value={text}
        onBlur={formatOnBlur}
        onChangeText={field.onChange}
      />
    </FieldFrame>
  )
}

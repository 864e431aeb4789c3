import { useCallback, useContext, useImperativeHandle, useRef, type ComponentRef } from 'react'
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { ScrollIntoViewContext, type ViewRef } from '../layout/ScrollIntoViewContext'

export type FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>
  name: Name
  label: string
  hint?: string
  /** Rejects an empty or blank value. A string replaces the default error message. */
  required?: boolean | string
  rules?: UseControllerProps<Values, Name>['rules']
}

// react-hook-form's own `required` rule accepts whitespace and rejects the answer `false`.
function isBlank(value: unknown): boolean {
  return String(value ?? '').trim() === ''
}

/**
 * Connects a field to react-hook-form. `getValueError` adds the field type's own validation.
 * After a failed submit, the first invalid field scrolls into view and its input takes focus.
 */
export function useFieldController<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, name, required, rules }: FieldProps<Values, Name>,
  getValueError?: (value: unknown) => string | undefined,
) {
  const { t } = useTranslation('common')
  const scrollIntoView = useContext(ScrollIntoViewContext)
  const containerRef = useRef<ViewRef>(null)
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null)
  const requiredMessage = typeof required === 'string' ? required : t('form.required')

  function validateValue(value: unknown) {
    if (isBlank(value)) {
      return required ? requiredMessage : undefined
    }
    return getValueError?.(value)
  }

  const customValidators =
    typeof rules?.validate === 'function' ? { custom: rules.validate } : rules?.validate
  const { field, fieldState } = useController({
    control,
    name,
    rules: { ...rules, validate: { value: validateValue, ...customValidators } },
  })

  const scrollToField = useCallback(() => {
    if (containerRef.current) scrollIntoView?.(containerRef.current)
  }, [scrollIntoView])

  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus()
      scrollToField()
    },
  }))

  return { field, error: fieldState.error?.message, containerRef, inputRef, scrollToField }
}

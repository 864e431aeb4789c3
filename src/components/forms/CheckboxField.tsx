import type { FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Checkbox } from '../selection/Checkbox'
import { FieldFrame } from './FieldFrame'
import { useFieldController, type FieldProps } from './useFieldController'

/** With `required`, the box must be checked. */
export function CheckboxField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name>,
) {
  const { t } = useTranslation('common')
  const required = props.required === true ? t('form.required') : props.required
  const { field, error, containerRef } = useFieldController({
    ...props,
    rules: { ...props.rules, required },
  })
  return (
    <FieldFrame ref={containerRef} error={error}>
      <Checkbox
        flush
        label={props.label}
        description={props.hint}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      />
    </FieldFrame>
  )
}

import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form'
import { OptionGroup, type Option } from '../selection/OptionGroup'
import { FieldFrame } from './FieldFrame'
import { useFieldController, type FieldProps } from './useFieldController'

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = FieldProps<
  Values,
  Name
> & {
  options: readonly Option<FieldPathValue<Values, Name>>[]
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { label, hint, options } = props
  const { field, error, containerRef } = useFieldController(props)
  return (
    <FieldFrame ref={containerRef} label={label} hint={hint} error={error}>
      <OptionGroup
        hideLabel
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  )
}

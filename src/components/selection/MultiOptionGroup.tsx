import { Chip } from './Chip'
import { ChipGroup } from './ChipGroup'
import type { Option } from './OptionGroup'
import { toggleValue } from './toggleValue'

type Props<Value> = {
  label: string
  options: readonly Option<Value>[]
  values: readonly Value[]
  onChange: (values: Value[]) => void
}

/** A multiple choice among chips. Renders nothing without options. */
export function MultiOptionGroup<Value>({ label, options, values, onChange }: Props<Value>) {
  if (options.length === 0) {
    return null
  }
  return (
    <ChipGroup role="group" label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          selected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </ChipGroup>
  )
}

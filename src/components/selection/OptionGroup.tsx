import { Chip } from './Chip'
import { ChipGroup } from './ChipGroup'

export type Option<Value> = { value: Value; label: string }

type Props<Value> = {
  label: string
  hideLabel?: boolean
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single choice among chips. */
export function OptionGroup<Value>({ options, value, onChange, ...groupProps }: Props<Value>) {
  return (
    <ChipGroup {...groupProps} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  )
}

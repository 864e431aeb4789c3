import { ListRow } from '../content/ListRow'

type Props = {
  label: string
  description?: string
  checked: boolean
  onChange: (checked: boolean) => void
  /** A bold amount at the end of the row. */
  value?: string
  disabled?: boolean
  flush?: boolean
}

export function Checkbox({ label, description, checked, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      title={label}
      titleVariant="body"
      subtitle={description}
      onPress={() => onChange(!checked)}
    />
  )
}

import { ListRow, type ListRowProps } from '../content/ListRow'
import { Icon } from '../core/Icon'

type Props = Pick<ListRowProps, 'icon' | 'leading' | 'tags' | 'disabled' | 'flush'> & {
  label: string
  description?: string
  selected: boolean
  onPress: () => void
}

export function RadioRow({ label, description, selected, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={selected}
      title={label}
      subtitle={description}
      trailing={
        <Icon
          name={selected ? 'radiobox-marked' : 'radiobox-blank'}
          color={rowProps.disabled ? 'outline' : 'text'}
        />
      }
    />
  )
}

import { Switch } from 'react-native-paper'
import { useTheme } from '../../theme'
import { ListRow, type ListRowProps } from '../content/ListRow'

type Props = Pick<ListRowProps, 'icon' | 'flush'> & {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

export function SwitchRow({ label, description, value, onChange, disabled, ...rowProps }: Props) {
  const { colors } = useTheme()
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={description}
      disabled={disabled}
      trailing={
        <Switch
          accessibilityLabel={label}
          color={colors.accent}
          trackColor={{ false: colors.outline, true: colors.link }}
          disabled={disabled}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  )
}

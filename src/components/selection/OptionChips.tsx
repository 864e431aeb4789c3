import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Chip } from './Chip'

export type Option<Value> = { value: Value; label: string }

export type OptionChipsProps<Value> = {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function OptionChips<Value>({ label, options, value, onChange }: OptionChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})

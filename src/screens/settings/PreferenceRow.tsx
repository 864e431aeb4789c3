import { useState } from 'react'
import { View } from 'react-native'

import { BottomSheet, ListRow, RadioRow, type IconName } from '../../components'

type Props<Value> = {
  icon: IconName
  title: string
  hint?: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** Shows a device preference, and changes it in a sheet. */
export function PreferenceRow<Value extends string>({
  icon,
  title,
  hint,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectValue(selectedValue: Value) {
    setIsSheetOpen(false)
    onChange(selectedValue)
  }

  return (
    <>
      <ListRow
        chevron
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={title}
        subtitle={hint}
        onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              label={option.label}
              selected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  )
}

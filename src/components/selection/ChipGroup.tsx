import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Text } from '../core/Text'

type Props = {
  role: 'radiogroup' | 'group'
  label: string
  hideLabel?: boolean
  children: ReactNode
}

export function ChipGroup({ role, label, hideLabel, children }: Props) {
  return (
    <View style={styles.group}>
      {!hideLabel && (
        <Text role="heading" variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})

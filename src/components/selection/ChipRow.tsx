import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '../../theme'

type Props = { children: ReactNode }

export function ChipRow({ children }: Props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.container}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
})

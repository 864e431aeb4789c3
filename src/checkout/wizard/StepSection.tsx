import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../theme'

type Props = { children: ReactNode }

/** Adds gutters to the parts of a step that are not full-width rows. */
export function StepSection({ children }: Props) {
  return <View style={styles.section}>{children}</View>
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
})

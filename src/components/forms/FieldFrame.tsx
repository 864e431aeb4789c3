import type { ReactNode, Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, useHasLargeText } from '../../theme'
import { Text } from '../core/Text'
import { useAnnouncement } from '../feedback/useAnnouncement'
import type { ViewRef } from '../layout/ScrollIntoViewContext'

type Props = {
  ref?: Ref<ViewRef>
  label?: string
  hint?: string
  error?: string
  counter?: ReactNode
  children: ReactNode
}

/** Lays out a control with its label above, and its hint or error and counter below. */
export function FieldFrame({ ref, label, hint, error, counter, children }: Props) {
  const isStacked = useHasLargeText() && Boolean(error || hint)
  useAnnouncement(error)
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label ? <Text variant="bodySmallMedium">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View style={isStacked ? styles.stackedFooter : styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            style={isStacked ? styles.stackedMessage : styles.message}>
            {error || hint}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  stackedFooter: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  message: { flex: 1 },
  stackedMessage: { alignSelf: 'stretch' },
})

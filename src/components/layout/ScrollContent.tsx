import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing, useReduceMotion } from '../../theme'
import { ScrollIntoViewContext, type ViewRef } from './ScrollIntoViewContext'
import { useRefreshControl } from './useRefreshControl'

type Props = {
  /** Adds gutters and a gap between children, for forms and text. */
  padded?: boolean
  onRefresh?: () => unknown
  children: ReactNode
}

export function ScrollContent({ padded, onRefresh, children }: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const contentRef = useRef<ViewRef>(null)
  const isMotionReduced = useReduceMotion()
  const refreshControl = useRefreshControl(onRefresh)

  const scrollIntoView = useCallback(
    (view: ViewRef) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top - spacing.gutter),
            animated: !isMotionReduced,
          }),
        )
      }
    },
    [isMotionReduced],
  )

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.container, padded && styles.padded]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  padded: { gap: spacing.lg, padding: spacing.gutter },
})

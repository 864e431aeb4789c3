import { createContext, useCallback, useContext, useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { spacing, TAB_BAR_HEIGHT } from '../../theme'
import type { Action } from '../core/Button'
import { FooterHeightContext, type SetFooterHeight } from '../layout/useFooterLayout'

type ShowSnackbar = (message: string, action?: Action) => void
type SnackbarContent = { id: number; message: string; action?: Action }

const SnackbarContext = createContext<ShowSnackbar | null>(null)

const DURATION_MS = 5000
/** Clears the tab bar and its raised Book button. */
const MIN_BOTTOM_OFFSET = TAB_BAR_HEIGHT + spacing.md

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext)
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider')
  }
  return showSnackbar
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<SnackbarContent | null>(null)
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setContent((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }))
    AccessibilityInfo.announceForAccessibility(message)
  }, [])
  const [footerHeights, setFooterHeights] = useState<Record<string, number>>({})
  const setFooterHeight = useCallback<SetFooterHeight>((footerId, height) => {
    setFooterHeights(({ [footerId]: _previousHeight, ...otherHeights }) =>
      height === undefined ? otherHeights : { ...otherHeights, [footerId]: height },
    )
  }, [])
  const bottom = Math.max(MIN_BOTTOM_OFFSET, ...Object.values(footerHeights))
  return (
    <SnackbarContext value={showSnackbar}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      {content && (
        // The key restarts the timeout when one message replaces another.
        <Snackbar
          key={content.id}
          visible
          action={content.action}
          duration={DURATION_MS}
          onDismiss={() => setContent(null)}
          wrapperStyle={[styles.wrapper, { bottom }]}>
          {content.message}
        </Snackbar>
      )}
    </SnackbarContext>
  )
}

const styles = StyleSheet.create({
  wrapper: { paddingHorizontal: spacing.md },
})

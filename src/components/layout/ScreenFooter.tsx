import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { shadows, spacing, useStyles, type Theme } from '../../theme'
import { Text } from '../core/Text'
import { useFooterLayout } from './useFooterLayout'

export type FooterSummary = { label: string; value: string }

type Props = { summary?: FooterSummary; children: ReactNode }

const MIN_ACTION_WIDTH = 160

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ summary, children }: Props) {
  const styles = useStyles(createStyles)
  const { fontScale } = useWindowDimensions()
  const handleLayout = useFooterLayout()
  return (
    <View onLayout={handleLayout} style={styles.footer}>
      {summary && (
        <View accessible style={styles.summary}>
          <Text variant="caption" color="textSecondary">
            {summary.label}
          </Text>
          <Text variant="title">{summary.value}</Text>
        </View>
      )}
      <View style={[styles.actions, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}>{children}</View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
      backgroundColor: colors.background,
      boxShadow: shadows.footer,
    },
    summary: { flexGrow: 1, minWidth: 96 },
    actions: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  })
}

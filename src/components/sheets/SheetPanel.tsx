import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { InverseTheme, MIN_TOUCH_TARGET, radii, spacing, useStyles, type Theme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { ScrollContent } from '../layout/ScrollContent'
import { useSheetMotion } from './useSheetMotion'

export type SheetPanelProps = {
  title: string
  subtitle?: string
  onClose: () => void
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode
  padded?: boolean
  children: ReactNode
}

type Props = SheetPanelProps & { isMotionReduced: boolean }

/** The title band does not scroll, so it must leave most of the screen to the content. */
const TITLE_FONT_SCALE_LIMIT = 1.6

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  padded,
  isMotionReduced,
  children,
}: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { translateY, backdropOpacity, panHandlers } = useSheetMotion(isMotionReduced, onClose)
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View aria-hidden style={[styles.backdrop, { opacity: backdropOpacity }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
        <InverseTheme>
          <View style={styles.titleBand}>
            <View {...panHandlers} style={styles.titles}>
              <Text
                role="heading"
                variant="heading"
                align="center"
                maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}>
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={TITLE_FONT_SCALE_LIMIT}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        </InverseTheme>
        <ScrollContent padded={padded}>{children}</ScrollContent>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

function createStyles({ colors, isDark }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    // The larger radius keeps the panel's color from fringing the title band's corners.
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: 2 * radii.sheet,
      borderTopRightRadius: 2 * radii.sheet,
      backgroundColor: colors.background,
    },
    titleBand: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: isDark ? colors.headerSurface : colors.header,
    },
    titles: {
      flex: 1,
      minHeight: 64,
      justifyContent: 'center',
      paddingLeft: MIN_TOUCH_TARGET,
      paddingVertical: spacing.lg,
    },
    // The overlap merges the border with the separator of a last row.
    footer: {
      gap: spacing.sm,
      marginTop: -1,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.lg,
    },
  })
}

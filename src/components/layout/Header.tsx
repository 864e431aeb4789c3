import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  COMPACT_FONT_SCALE_LIMIT,
  InverseTheme,
  MIN_TOUCH_TARGET,
  spacing,
  useIsCompactLayout,
  useTheme,
} from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'
import { HeaderNavigationButton, type NavigationButtonType } from './HeaderNavigationButton'
import { HeaderSearchBar, type SearchProps } from './HeaderSearchBar'

/** In a compact layout, a longer title uses smaller type so that its words stay whole. */
const MAX_COMPACT_TITLE_LENGTH = 17

type Props = {
  /** A string is shown as the uppercase screen title; an element replaces it. */
  title: ReactNode
  leading?: NavigationButtonType | 'none'
  /** Overrides the leading button's navigation action. */
  onLeadingPress?: () => void
  trailing?: ReactNode
  /** Adds a search button that replaces the title with a text input. */
  search?: SearchProps
  /** Artwork drawn behind the header. */
  background?: ReactNode
  /** Content below the title bar, drawn with the inverse theme. */
  children?: ReactNode
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  search,
  background,
  children,
}: Props) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const isCompact = useIsCompactLayout()
  const [isSearchOpen, setIsSearchOpen] = useState(false)
  return (
    <InverseTheme>
      <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
        {background}
        {search && (isSearchOpen || search.value !== '') ? (
          <View style={styles.bar}>
            <HeaderSearchBar {...search} onClose={() => setIsSearchOpen(false)} />
          </View>
        ) : (
          <View style={styles.bar}>
            <View style={styles.actions}>
              {leading !== 'none' && (
                <HeaderNavigationButton type={leading} onPress={onLeadingPress} />
              )}
            </View>
            <View style={styles.center}>
              {typeof title === 'string' ? (
                <Text
                  role="heading"
                  variant={
                    isCompact && title.length > MAX_COMPACT_TITLE_LENGTH ? 'heading' : 'subtitle'
                  }
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                  style={styles.title}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            <View style={styles.actions}>
              {search && (
                <IconButton
                  icon="magnify"
                  label={t('search')}
                  onPress={() => setIsSearchOpen(true)}
                />
              )}
              {trailing}
            </View>
          </View>
        )}
        {children ? <View style={styles.content}>{children}</View> : null}
      </View>
    </InverseTheme>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row' },
  center: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
})

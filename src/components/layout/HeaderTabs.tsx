import { StyleSheet, View } from 'react-native'
import {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useIsCompactLayout,
  useStyles,
  type Theme,
} from '../../theme'
import { TAB_LIST_PROPS, TAB_ROLE } from '../core/tabRoles'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

type Props<Key> = {
  tabs: readonly { key: Key; label: string }[]
  selectedKey: Key
  onSelect: (key: Key) => void
}

/** Segmented tabs that straddle the lower edge of the Header rendered directly above them. */
export function HeaderTabs<Key extends string>({ tabs, selectedKey, onSelect }: Props<Key>) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompactLayout()
  return (
    <View style={styles.container}>
      <View style={styles.headerExtension} />
      <View {...TAB_LIST_PROPS} style={styles.tabList}>
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === selectedKey && styles.selectedTab]}>
            <Text
              variant="tab"
              color={key === selectedKey ? 'header' : 'onHeaderSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={isCompact && styles.compactLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
    headerExtension: {
      position: 'absolute',
      top: -1,
      left: 0,
      right: 0,
      height: MIN_TOUCH_TARGET / 2 + 1,
      backgroundColor: colors.header,
    },
    tabList: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.control,
      backgroundColor: colors.headerSurface,
      boxShadow: shadows.card,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    selectedTab: { backgroundColor: colors.onHeader },
    compactLabel: { fontSize: 12 },
  })
}

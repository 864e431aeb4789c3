import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, TAB_ROLE, Text, Touchable, type IconName } from '../components'
import {
  COMPACT_FONT_SCALE_LIMIT,
  fonts,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
  useIsCompactLayout,
  useStyles,
  type Theme,
} from '../theme'
import type { TabName } from './params'

type Props = { name: TabName; isSelected: boolean; onPress: () => void }

const ICONS: Record<TabName, IconName> = {
  Home: 'home-outline',
  Schedule: 'calendar-blank-outline',
  Book: 'plus',
  Family: 'account-multiple-outline',
  Financials: 'credit-card-outline',
}

const BOOK_BUTTON_SIZE = 70

export function TabBarButton({ name, isSelected, onPress }: Props) {
  const { t } = useTranslation('navigation')
  const styles = useStyles(createStyles)
  const isCompact = useIsCompactLayout()
  const isBook = name === 'Book'
  const plainColor = isSelected ? 'text' : 'textSecondary'
  const color = isBook ? 'onPrimary' : plainColor
  const label = t(`tabs.${name}`)

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.content, isBook && styles.book, isBook && isSelected && styles.ring]}>
        <Icon name={ICONS[name]} color={color} />
        <Text
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={[
            styles.label,
            (isCompact || isBook) && styles.compactLabel,
            isSelected && styles.selectedLabel,
          ]}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    content: { maxWidth: '100%', alignItems: 'center', gap: spacing.xxs },
    book: {
      width: BOOK_BUTTON_SIZE,
      maxWidth: BOOK_BUTTON_SIZE,
      height: BOOK_BUTTON_SIZE,
      justifyContent: 'center',
      gap: 0,
      marginTop: -spacing.md,
      paddingBottom: spacing.xs,
      borderWidth: 3,
      borderRadius: radii.pill,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
    ring: { borderColor: colors.accent },
    label: { fontSize: 11, lineHeight: 16, textTransform: 'uppercase' },
    compactLabel: { fontSize: 10 },
    selectedLabel: { fontFamily: fonts.bold },
  })
}

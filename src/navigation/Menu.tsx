import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useMe } from '../api/MeContext'
import { IconButton, Text, Touchable, useLatestCallback } from '../components'
import { InverseTheme, spacing, useStyles, type TextVariant, type Theme } from '../theme'
import { filterByFeature } from './features'
import { footerEntries, memberEntries, staffEntries, type MenuEntry } from './menuEntries'
import { useOpenTarget } from './useOpenTarget'

export function Menu({ navigation, state }: DrawerContentComponentProps) {
  const { t } = useTranslation('navigation')
  const styles = useStyles(createStyles)
  const me = useMe()
  const openTarget = useOpenTarget()
  const isOpen = useDrawerStatus() === 'open'
  const hasStaffEntries = filterByFeature(staffEntries, me.features).length > 0

  const closeIfOpen = useLatestCallback(() => {
    if (isOpen) navigation.closeDrawer()
  })
  // The drawer has one route, which changes with each navigation, such as from an alert or a link.
  const [mainRoute] = state.routes
  useEffect(() => closeIfOpen(), [closeIfOpen, mainRoute])

  function selectEntry({ target }: MenuEntry) {
    openTarget(target)
    navigation.closeDrawer()
  }

  function renderEntries(entries: MenuEntry[], variant: TextVariant) {
    return filterByFeature(entries, me.features).map((entry) => (
      <Touchable key={entry.key} onPress={() => selectEntry(entry)} style={styles.entry}>
        <Text variant={variant}>{t(`menu.${entry.key}`)}</Text>
      </Touchable>
    ))
  }

  return (
    <InverseTheme>
      <View aria-hidden={!isOpen} style={styles.menu}>
        <SafeAreaView style={styles.safeArea}>
          <IconButton
            icon="close"
            label={t('closeMenu')}
            onPress={navigation.closeDrawer}
            style={styles.closeButton}
          />
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="display" style={styles.name}>
              {`${me.firstName}\n${me.lastName}`.trim()}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('membership', { type: me.membershipType, branch: me.homeBranch.name })}
            </Text>
            <View style={styles.section}>{renderEntries(memberEntries, 'title')}</View>
            {hasStaffEntries && (
              <Text role="heading" variant="label" color="accent" style={styles.staffHeading}>
                {t('staff')}
              </Text>
            )}
            {renderEntries(staffEntries, 'title')}
            <View style={styles.section}>{renderEntries(footerEntries, 'bodyMedium')}</View>
          </ScrollView>
        </SafeAreaView>
      </View>
    </InverseTheme>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    menu: { flex: 1, backgroundColor: colors.header },
    safeArea: { flex: 1 },
    closeButton: { alignSelf: 'flex-end', marginTop: spacing.sm, marginRight: spacing.gutter },
    content: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
    name: { marginBottom: spacing.sm, fontSize: 30, lineHeight: 38, textTransform: 'uppercase' },
    section: {
      marginTop: spacing.xl,
      paddingTop: spacing.gutter,
      borderTopWidth: 1,
      borderTopColor: colors.headerSurface,
    },
    staffHeading: { marginTop: spacing.xl, marginBottom: spacing.xs },
    entry: { minHeight: 46, justifyContent: 'center', paddingVertical: spacing.sm },
  })
}

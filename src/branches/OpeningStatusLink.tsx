import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useMe } from '../api/MeContext'
import { Icon, Text, Touchable, useNow } from '../components'
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, spacing } from '../theme'
import { formatStatusSentence, getOpeningStatus } from './openingStatus'
import { useHomeBranchHours } from './useHomeBranchHours'

/** Says on a dark header whether the home branch is open, and opens its screen. */
export function OpeningStatusLink() {
  const { t } = useTranslation('branch')
  const navigation = useNavigation()
  const { id, name } = useMe().homeBranch
  const hours = useHomeBranchHours()
  const now = useNow(30_000)
  const status = hours && getOpeningStatus(hours, now)
  return (
    <Touchable onPress={() => navigation.navigate('Branch', { branchId: id })} style={styles.link}>
      <Text
        variant="bodySmall"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}>
        {status ? formatStatusSentence(status, name) : t('sentence.unknown', { branch: name })}
      </Text>
      <Icon name="chevron-right" size={16} color="onHeaderSecondary" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  label: { flexShrink: 1 },
})

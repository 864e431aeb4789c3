import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable } from '../../components'
import { MIN_TOUCH_TARGET, spacing, useIsCompactLayout } from '../../theme'

type Props = { checked: boolean; onChange: (checked: boolean) => void }

export function FavoritesToggle({ checked, onChange }: Props) {
  const { t } = useTranslation('classes')
  const isCompact = useIsCompactLayout()
  const color = checked ? 'link' : 'text'
  return (
    <Touchable
      role="checkbox"
      aria-label={t('favorites.filter')}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.toggle}>
      <Icon name={checked ? 'star' : 'star-outline'} size={isCompact ? 22 : 18} color={color} />
      {!isCompact && (
        <Text variant="bodySmallMedium" color={color}>
          {t('favorites.filter')}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
})

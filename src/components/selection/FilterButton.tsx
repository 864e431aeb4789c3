import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, spacing } from '../../theme'
import { CountBadge } from '../core/CountBadge'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'

type Props = { activeCount: number; onPress: () => void }

export function FilterButton({ activeCount, onPress }: Props) {
  const { t } = useTranslation('common')
  return (
    <Touchable
      aria-label={
        activeCount > 0 ? t('filters.active', { count: activeCount }) : t('filters.title')
      }
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name="tune-variant" size={16} />
      <Text variant="bodySmallMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t('filters.title')}
      </Text>
      <CountBadge count={activeCount} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
})

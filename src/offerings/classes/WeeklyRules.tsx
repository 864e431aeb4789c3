import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Text } from '../../components'
import { spacing } from '../../theme'

export function WeeklyRules() {
  const { t } = useTranslation('classes')
  return (
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {t('weekly.rules')}
    </Text>
  )
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
})

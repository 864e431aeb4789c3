import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon, Row, Text } from '../../components'
import { spacing } from '../../theme'

type Props = { count: number; expanded: boolean; onChange: (expanded: boolean) => void }

export function EarlierClassesToggle({ count, expanded, onChange }: Props) {
  const { t } = useTranslation('classes')
  return (
    <Row onPress={() => onChange(!expanded)} style={styles.row}>
      <Text variant="bodySmallMedium" color="textSecondary" style={styles.label}>
        {expanded ? t('hideEarlier') : t('showEarlier', { count })}
      </Text>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { HealthRecordResponse } from '../../../api/generated'
import { Text } from '../../../components'
import { joinDetails } from '../../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../../theme'

const SECTIONS = ['allergies', 'medications', 'conditions'] as const

type Props = { record: HealthRecordResponse }

export function HealthSummary({ record }: Props) {
  const { t } = useTranslation(['wizard', 'health'])
  const styles = useStyles(createStyles)
  const texts = {
    allergies: record.allergies.join('\n'),
    medications: record.medications.map(({ name, dose }) => joinDetails(name, dose)).join('\n'),
    conditions: record.conditions,
  }
  return (
    <View style={styles.summary}>
      {SECTIONS.map((section) => (
        <View key={section} accessible style={styles.section}>
          <Text variant="label" color="textSecondary">
            {t(`health:${section}.title`)}
          </Text>
          <Text color={texts[section] ? 'text' : 'textSecondary'}>
            {texts[section] || t('health.none')}
          </Text>
        </View>
      ))}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    summary: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    section: { gap: spacing.xxs },
  })
}

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MedicationResponse, SafetySheetResponse } from '../../../api/generated'
import { Icon, Notice, Text } from '../../../components'
import { radii, spacing, tones, useTheme } from '../../../theme'

const SECTIONS = [
  { key: 'allergies', icon: 'alert-circle-outline', tone: tones.error },
  { key: 'medications', icon: 'pill', tone: tones.warning },
  { key: 'conditions', icon: 'heart-pulse', tone: tones.warning },
] as const

type Props = { sheet: SafetySheetResponse }

export function HealthDetails({ sheet }: Props) {
  const { t } = useTranslation(['attendance', 'health'])
  const { colors } = useTheme()
  const details = {
    allergies: sheet.allergies.join('\n'),
    medications: sheet.medications.map(formatMedication).join('\n\n'),
    conditions: sheet.conditions,
  }
  return (
    <View style={styles.list}>
      {!sheet.hasHealthAlert && (
        <Notice icon="heart-outline" message={t('safety.noHealthDetails')} />
      )}
      {SECTIONS.filter(({ key }) => details[key]).map(({ key, icon, tone }) => (
        <View
          key={key}
          accessible
          style={[styles.card, { backgroundColor: colors[tone.background] }]}>
          <Icon name={icon} color={tone.foreground} />
          <View style={styles.content}>
            <Text variant="label" color={tone.foreground}>
              {t(`health:${key}.title`)}
            </Text>
            <Text variant="bodyMedium">{details[key]}</Text>
          </View>
        </View>
      ))}
    </View>
  )
}

function formatMedication({ name, dose }: MedicationResponse): string {
  return `${name}\n${dose}`.trim()
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
})

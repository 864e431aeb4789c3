import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '../../components'
import { radii, spacing, useStyles, type Theme } from '../../theme'
import type { Wizard } from './Wizard'

type Props = { wizard: Wizard; isSaved: boolean }

export function StepProgress({ wizard: { steps, step }, isSaved }: Props) {
  const { t } = useTranslation('wizard')
  const styles = useStyles(createStyles)
  const stepIndex = steps.indexOf(step)

  if (steps.length === 1) return null
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        {steps.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.filledSegment]} />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {t('progress', { number: stepIndex + 1, total: steps.length })}
        </Text>
        {isSaved && (
          <View style={styles.savedLabel}>
            <Icon name="check" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('draftSaved')}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { gap: spacing.sm },
    track: { flexDirection: 'row', gap: spacing.xs },
    segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.separator },
    filledSegment: { backgroundColor: colors.accent },
    labels: {
      minHeight: 20,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    savedLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  })
}

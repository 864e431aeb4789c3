import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RosterPerson } from '../../../api/generated'
import { Avatar, Icon, Text, Touchable } from '../../../components'
import { formatFullName, joinDetails } from '../../../formatting'
import {
  MIN_TOUCH_TARGET,
  spacing,
  useHasLargeText,
  useIsCompactLayout,
  useStyles,
  type Theme,
} from '../../../theme'
import { createUrgentAlert, usePersonAlerts } from './usePersonAlerts'

/** In a compact layout, a longer word does not fit beside the controls. */
const MAX_COMPACT_WORD_LENGTH = 10

type Props = {
  sessionId: string
  person: RosterPerson
  status?: string
  /** Shown before the person's other alerts. */
  alert?: string
  isQueued: boolean
  hasAvatar?: boolean
  /** The row's controls. */
  children: ReactNode
}

/** A compact row with a person's alerts, which opens their safety sheet. */
export function PersonRow({
  sessionId,
  person,
  status,
  alert,
  isQueued,
  hasAvatar,
  children,
}: Props) {
  const { t } = useTranslation('attendance')
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const isCompact = useIsCompactLayout()
  const personAlerts = usePersonAlerts(sessionId, person.id)
  const alerts = alert ? [createUrgentAlert(alert), ...personAlerts] : personAlerts
  const name = formatFullName(person)
  const hasLongWord = name.split(' ').some((word) => word.length > MAX_COMPACT_WORD_LENGTH)
  const isStacked = hasLargeText || (isCompact && hasLongWord)
  const details = joinDetails(status, ...person.extras)

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <Touchable
        aria-label={joinDetails(
          name,
          details,
          ...alerts.map(({ label }) => label),
          isQueued && t('sync.waiting'),
        )}
        accessibilityHint={t('roster.openSheetHint')}
        onPress={() => navigation.navigate('SafetySheet', { sessionId, personId: person.id })}
        style={[styles.person, !isStacked && styles.fill]}>
        {hasAvatar && !isCompact && <Avatar name={name} size={40} />}
        <View style={styles.fill}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <View style={styles.details}>
            {isQueued && <Icon name="cloud-sync-outline" color="warning" size={14} />}
            {details ? (
              <Text variant="caption" color="textSecondary" style={styles.text}>
                {details}
              </Text>
            ) : null}
            {alerts.map(({ label, icon, color }) => (
              <View key={label} style={styles.alert}>
                <Icon name={icon} color={color} size={14} />
                <Text variant="tag" color={color} style={styles.text}>
                  {label}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.controls}>{children}</View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: spacing.md },
    person: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    fill: { flex: 1 },
    name: { fontSize: 15, lineHeight: 20 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    alert: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    text: { flexShrink: 1 },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  })
}

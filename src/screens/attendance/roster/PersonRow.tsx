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
import { usePersonAlerts } from './usePersonAlerts'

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
  const alerts = alert ? [alert, ...personAlerts] : personAlerts
  const name = formatFullName(person)
  const details = joinDetails(status, ...person.extras)

  return (
    <View style={[styles.row, hasLargeText && styles.stackedRow]}>
      <Touchable
        aria-label={joinDetails(name, details, ...alerts, isQueued && t('sync.waiting'))}
        accessibilityHint={t('roster.openSheetHint')}
        onPress={() => navigation.navigate('SafetySheet', { sessionId, personId: person.id })}
        style={[styles.person, !hasLargeText && styles.fill]}>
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
            {alerts.map((label) => (
              <View key={label} style={styles.alert}>
                <Icon name="alert-circle-outline" color="error" size={14} />
                <Text variant="tag" color="error" style={styles.text}>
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

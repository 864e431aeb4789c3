import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { IncidentSummary } from '../../api/generated'
import { Icon, Text } from '../../components'
import { radii, spacing, useStyles, type Theme } from '../../theme'
import { TYPE_ICONS } from './incidentOptions'
import { IncidentStatusTag } from './IncidentStatusTag'

type Props = { incident: IncidentSummary; titleVariant: 'heading' | 'title'; children: ReactNode }

/** The incident's type, as an icon and a title, and its status, above `children`. */
export function IncidentHeading({ incident, titleVariant, children }: Props) {
  const { t } = useTranslation('incidents')
  const styles = useStyles(createStyles)
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={TYPE_ICONS[incident.type]} size={22} />
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant={titleVariant}>{t(`types.${incident.type}`)}</Text>
          <IncidentStatusTag status={incident.status} />
        </View>
        {children}
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, flexDirection: 'row', gap: spacing.md },
    iconBackground: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    content: { flex: 1, gap: spacing.xxs },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  })
}

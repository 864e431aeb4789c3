import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { IncidentResponse } from '../../api/generated'
import { Avatar, SectionHeader, Text } from '../../components'
import { formatDateTime } from '../../formatting'
import { spacing, useStyles, type Theme } from '../../theme'
import { IncidentStatusTag } from './IncidentStatusTag'

type Props = { incident: IncidentResponse }

export function FollowUpTimeline({ incident }: Props) {
  const { t } = useTranslation('incidents')
  const styles = useStyles(createStyles)
  const { notes, timezone } = incident
  return (
    <>
      <SectionHeader title={t('followUp.title')} />
      <View style={styles.list}>
        {notes.length === 0 && <Text color="textSecondary">{t('followUp.empty')}</Text>}
        {notes.map((note, index) => (
          <View key={note.id} style={styles.entry}>
            <View style={styles.avatarColumn}>
              <Avatar name={note.authorName} size={36} />
              {index < notes.length - 1 && <View style={styles.connector} />}
            </View>
            <View accessible style={styles.content}>
              <View>
                <Text variant="bodySmallMedium">{note.authorName}</Text>
                <Text variant="caption" color="textSecondary">
                  {formatDateTime(note.at, timezone)}
                </Text>
              </View>
              {note.text ? <Text selectable>{note.text}</Text> : null}
              {note.newStatus && (
                <View style={styles.statusChange}>
                  <Text variant="bodySmall" color="textSecondary">
                    {t('followUp.statusChanged')}
                  </Text>
                  <IncidentStatusTag status={note.newStatus} />
                </View>
              )}
            </View>
          </View>
        ))}
      </View>
    </>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
    entry: { flexDirection: 'row', gap: spacing.md },
    avatarColumn: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.separator },
    content: { flex: 1, gap: spacing.xs, paddingBottom: spacing.lg },
    statusChange: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  })
}

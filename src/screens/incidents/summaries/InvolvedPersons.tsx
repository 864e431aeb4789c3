import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type {
  GuardianSummaryResponse,
  IncidentResponse,
  InvolvedPerson,
} from '../../../api/generated'
import { Avatar, Button, ListRow, Notice, SectionHeader } from '../../../components'
import { formatDateTime } from '../../../formatting'
import { spacing } from '../../../theme'
import { SendSummarySheet } from './SendSummarySheet'

type Props = { incident: IncidentResponse }

export function InvolvedPersons({ incident }: Props) {
  const { t } = useTranslation('incidents')
  const [recipientChild, setRecipientChild] = useState<InvolvedPerson>()
  if (incident.persons.length === 0) return null

  function hasSummary({ id }: InvolvedPerson) {
    return incident.guardianSummaries.some(({ person }) => person.id === id)
  }

  function describeStatus(summary: GuardianSummaryResponse) {
    const time = formatDateTime(summary.acknowledgedAt ?? summary.sentAt, incident.timezone)
    if (summary.acknowledgedAt)
      return t('summary.acknowledged', { name: summary.acknowledgedByName, time })
    return summary.hasReader ? t('summary.waiting', { time }) : t('summary.noReader')
  }

  return (
    <>
      <SectionHeader title={t('persons.title')} />
      {incident.persons.map((person) => (
        <View key={person.id}>
          <ListRow leading={<Avatar name={person.name} />} title={person.name}>
            {person.summaryDraft !== null && (
              <Button
                small
                variant="outline"
                label={t(hasSummary(person) ? 'summary.openAnother' : 'summary.open')}
                aria-label={t(hasSummary(person) ? 'summary.openAnotherFor' : 'summary.openFor', {
                  name: person.name,
                })}
                onPress={() => setRecipientChild(person)}
                style={styles.button}
              />
            )}
          </ListRow>
          {incident.guardianSummaries
            .filter((summary) => summary.person.id === person.id)
            .map((summary) => (
              <Notice
                key={summary.id}
                tone={summary.acknowledgedAt ? 'success' : 'warning'}
                title={describeStatus(summary)}
                message={summary.text}
                style={styles.summary}
              />
            ))}
        </View>
      ))}
      {recipientChild && (
        <SendSummarySheet
          incidentId={incident.id}
          child={recipientChild}
          onClose={() => setRecipientChild(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
  summary: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
})

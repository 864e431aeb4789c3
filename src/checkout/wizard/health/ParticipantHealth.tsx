import { useTranslation } from 'react-i18next'

import type { CheckoutParticipant } from '../../../api/generated'
import { AllergyFields, Button, ConditionsField, MedicationFields } from '../../../components'
import { ParticipantSection } from '../ParticipantSection'
import { HealthSummary } from './HealthSummary'
import { ParticipantContacts } from './ParticipantContacts'

type Props = { participant: CheckoutParticipant; isEditing: boolean; onEdit: () => void }

export function ParticipantHealth({ participant, isEditing, onEdit }: Props) {
  const { t } = useTranslation(['wizard', 'common'])
  const { id, firstName, health } = participant

  if (isEditing) {
    return (
      <ParticipantSection person={participant}>
        <AllergyFields name={id} />
        <MedicationFields name={id} />
        <ConditionsField name={id} />
        <ParticipantContacts personId={id} firstName={firstName} />
      </ParticipantSection>
    )
  }
  return (
    <ParticipantSection
      person={participant}
      trailing={
        <Button
          variant="link"
          icon="pencil-outline"
          label={t('common:edit')}
          aria-label={t('health.editFor', { name: firstName })}
          onPress={onEdit}
        />
      }>
      {health && <HealthSummary record={health} />}
      <ParticipantContacts personId={id} firstName={firstName} />
    </ParticipantSection>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, useAnnouncement } from '../../../components'
import { listRequiredForms } from '../../forms/requiredForms'
import { useFormSigning } from '../../forms/useFormSigning'
import { HoldFooter } from '../hold/HoldFooter'
import { ParticipantSection } from '../ParticipantSection'
import { StepLayout } from '../StepLayout'
import type { SavedWizard } from '../Wizard'
import { FormCard } from './FormCard'

type Props = { wizard: SavedWizard }

export function FormsStep({ wizard }: Props) {
  const { participants, registration } = wizard.checkout
  const { t } = useTranslation(['wizard', 'common'])
  const { unsignedKeys, openForm, formSheet } = useFormSigning({
    registrationId: registration.id,
    participants,
  })
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0)
  const isBlocked = blockedAttemptCount > 0 && unsignedKeys.length > 0
  useAnnouncement(isBlocked ? t('forms.unsignedCount', { count: unsignedKeys.length }) : undefined)

  function submitStep() {
    if (unsignedKeys.length === 0) wizard.openNextStep()
    else setBlockedAttemptCount(blockedAttemptCount + 1)
  }

  return (
    <StepLayout
      wizard={wizard}
      title={t('forms.title')}
      subtitle={
        unsignedKeys.length === 0
          ? t('forms.allSigned')
          : t('forms.unsignedCount', { count: unsignedKeys.length })
      }
      footer={
        <HoldFooter hold={wizard.hold}>
          <Button label={t('common:next')} onPress={submitStep} />
        </HoldFooter>
      }>
      {participants.map((participant) => (
        <ParticipantSection key={participant.id} person={participant}>
          {listRequiredForms(participant).map((requiredForm) => (
            <FormCard
              key={requiredForm.key}
              requiredForm={requiredForm}
              timeZone={registration.branch.timezone}
              isHighlighted={isBlocked && !requiredForm.form.signature}
              scrollRequestCount={requiredForm.key === unsignedKeys[0] ? blockedAttemptCount : 0}
              onPress={() => openForm(requiredForm.key)}
            />
          ))}
        </ParticipantSection>
      ))}
      {formSheet}
    </StepLayout>
  )
}

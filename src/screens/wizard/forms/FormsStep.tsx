import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSignFormsMutation, type FormResponseInput } from '../../../api/generated'
import { Button, useAnnouncement } from '../../../components'
import { HoldFooter } from '../hold/HoldFooter'
import { ParticipantSection } from '../ParticipantSection'
import { StepLayout } from '../StepLayout'
import type { SavedWizard } from '../Wizard'
import { FormCard } from './FormCard'
import { FormSheet } from './FormSheet'
import { listRequiredForms } from './requiredForms'

type Props = { wizard: SavedWizard }

export function FormsStep({ wizard }: Props) {
  const { participants, registration } = wizard.checkout
  const { t } = useTranslation(['wizard', 'common'])
  const [signForms, { error, reset: resetError }] = useSignFormsMutation()
  const [openKey, setOpenKey] = useState<string>()
  const [signerName, setSignerName] = useState('')
  const [blockedAttemptCount, setBlockedAttemptCount] = useState(0)

  const requiredForms = participants.flatMap(listRequiredForms)
  const unsignedKeys = requiredForms.filter(({ form }) => !form.signature).map(({ key }) => key)
  const openForm = requiredForms.find(({ key }) => key === openKey)
  const isBlocked = blockedAttemptCount > 0 && unsignedKeys.length > 0
  useAnnouncement(isBlocked ? t('forms.unsignedCount', { count: unsignedKeys.length }) : undefined)

  // Each signature is saved at once, so a killed app loses at most the open form.
  async function signForm(response: FormResponseInput) {
    const formResponsesCreate = { responses: [response] }
    const result = await signForms({ id: registration.id, formResponsesCreate })
    if (result.error) return
    await wizard.reloadCheckout()
    setSignerName(response.signedName)
    setOpenKey(unsignedKeys.find((key) => key !== openKey))
  }

  function closeForm() {
    setOpenKey(undefined)
    resetError()
  }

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
              onPress={() => setOpenKey(requiredForm.key)}
            />
          ))}
        </ParticipantSection>
      ))}
      {openForm && (
        <FormSheet
          // A new version has other questions and needs a new agreement.
          key={`${openForm.key}/${openForm.form.version}`}
          requiredForm={openForm}
          signerName={signerName}
          error={error}
          onSign={signForm}
          onClose={closeForm}
        />
      )}
    </StepLayout>
  )
}

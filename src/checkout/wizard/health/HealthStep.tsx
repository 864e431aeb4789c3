import { useState } from 'react'
import { FormProvider, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useConfirmHealthMutation, type CheckoutParticipant } from '../../../api/generated'
import {
  Button,
  createHealthFormValues,
  createHealthRecordUpdate,
  useOfflineReason,
  type HealthFormContext,
} from '../../../components'
import { FooterError } from '../FooterError'
import { HoldFooter } from '../hold/HoldFooter'
import { StepLayout } from '../StepLayout'
import type { SavedWizard } from '../Wizard'
import { ParticipantHealth } from './ParticipantHealth'

type Props = { wizard: SavedWizard }

export function HealthStep({ wizard }: Props) {
  const { participants, registration } = wizard.checkout
  const { t } = useTranslation('wizard')
  const offlineReason = useOfflineReason()
  const [confirmHealth, { error }] = useConfirmHealthMutation()
  const [editedIds, setEditedIds] = useState<string[]>([])
  const form = useForm({ defaultValues: createValuesByPersonId(participants) })
  const { isDirty, isSubmitting } = form.formState

  // Another adult can change a record after the form has taken its default values.
  function startEditing({ id, health }: CheckoutParticipant) {
    if (health) form.setValue(id, createHealthFormValues(health))
    setEditedIds([...editedIds, id])
  }

  // Only edited records are sent, so another adult's change to a different one is kept.
  async function saveHealth(values: HealthFormContext) {
    const healthConfirmationInput = {
      participants: participants.map(({ id }) => ({
        personId: id,
        ...(editedIds.includes(id) && createHealthRecordUpdate(values[id])),
      })),
    }
    const result = await confirmHealth({ id: registration.id, healthConfirmationInput })
    if (result.error) return
    await wizard.reloadCheckout()
    wizard.openNextStep()
  }

  return (
    <StepLayout
      wizard={wizard}
      title={t('health.title')}
      subtitle={t('health.subtitle')}
      hasChanges={isDirty}
      footer={
        <>
          <FooterError error={error} />
          <HoldFooter hold={wizard.hold}>
            <Button
              label={t('health.confirm')}
              loading={isSubmitting}
              disabledReason={offlineReason}
              onPress={form.handleSubmit(saveHealth)}
            />
          </HoldFooter>
        </>
      }>
      <FormProvider {...form}>
        {participants.map((participant) => (
          <ParticipantHealth
            key={participant.id}
            participant={participant}
            isEditing={editedIds.includes(participant.id)}
            onEdit={() => startEditing(participant)}
          />
        ))}
      </FormProvider>
    </StepLayout>
  )
}

function createValuesByPersonId(participants: CheckoutParticipant[]): HealthFormContext {
  const records = participants.flatMap(({ health }) => health ?? [])
  return Object.fromEntries(
    records.map((record) => [record.personId, createHealthFormValues(record)]),
  )
}

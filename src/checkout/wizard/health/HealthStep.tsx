import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { api, type CheckoutParticipant } from '../../../api/generated'
import {
  Button,
  createHealthFormValues,
  createHealthRecordUpdate,
  describeHealthSection,
  RemoteChangesNotice,
  useEditForm,
  useOfflineReason,
  WriteNotice,
  type HealthFormContext,
} from '../../../components'
import { formatFullName, joinDetails } from '../../../formatting'
import { spacing } from '../../../theme'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { RETURN_STATE } from '../../checkoutApi'
import { getOrderId, getOrderTitle } from '../../orderItems'
import { footerNoticeStyle } from '../footerNoticeStyle'
import { HoldFooter } from '../hold/HoldFooter'
import { StepLayout } from '../StepLayout'
import type { SavedWizard } from '../Wizard'
import { ParticipantHealth } from './ParticipantHealth'

const SECTIONS = ['allergies', 'medications', 'conditions'] as const

type Props = { wizard: SavedWizard }

export function HealthStep({ wizard }: Props) {
  const { participants, registration } = wizard.checkout
  const { t } = useTranslation(['wizard', 'health', 'requests'])
  const offlineReason = useOfflineReason()
  const [confirmHealth, write] = useAwaitedWrite('confirmHealth', getOrderId(wizard.checkout))
  const [fetchCheckout] = api.endpoints.getCheckout.useLazyQuery()
  const [editedIds, setEditedIds] = useState<string[]>([])
  const [error, setError] = useState<unknown>()
  const { form, remoteChanges, saveEdit } = useEditForm({
    record: participants,
    reloadRecord: async () => (await fetchCheckout({ id: registration.id }).unwrap()).participants,
    createValues: createValuesByPersonId,
    describeValues,
  })
  const { isDirty, isSubmitting } = form.formState

  function describeValues(values: HealthFormContext): Record<string, string> {
    const entries = participants
      .filter(({ id }) => id in values)
      .flatMap((participant) =>
        SECTIONS.map((section) => [
          joinDetails(formatFullName(participant), t(`health:${section}.title`)),
          describeHealthSection(values[participant.id], section),
        ]),
      )
    return Object.fromEntries(entries)
  }

  // An unedited record also sends its `version`, so the server rejects a stale confirmation.
  function sendConfirmation(values: HealthFormContext, baseParticipants: CheckoutParticipant[]) {
    const healthConfirmationInput = {
      participants: baseParticipants.map(({ id, health }) => ({
        personId: id,
        version: health?.version,
        ...(editedIds.includes(id) && createHealthRecordUpdate(values[id])),
      })),
    }
    return confirmHealth(
      { ...RETURN_STATE, id: registration.id, healthConfirmationInput },
      t('requests:subjects.health', { title: getOrderTitle(wizard.checkout) }),
    )
  }

  async function saveHealth() {
    setError(undefined)
    const isSaved = await saveEdit(sendConfirmation).catch(setError)
    if (!isSaved) return
    wizard.openNextStep()
  }

  return (
    <StepLayout
      wizard={wizard}
      title={t('health.title')}
      subtitle={t('health.subtitle')}
      hasChanges={isDirty && !write.isLocked}
      isLocked={write.isLocked}
      footer={
        <>
          <WriteNotice write={{ ...write, error }} style={footerNoticeStyle} />
          <HoldFooter hold={wizard.hold}>
            <Button
              label={t('health.confirm')}
              loading={isSubmitting || write.isLocked}
              disabledReason={offlineReason}
              onPress={form.handleSubmit(saveHealth)}
            />
          </HoldFooter>
        </>
      }>
      <RemoteChangesNotice changes={remoteChanges} style={styles.notice} />
      <FormProvider {...form}>
        {participants.map((participant) => (
          <ParticipantHealth
            key={participant.id}
            participant={participant}
            isEditing={editedIds.includes(participant.id)}
            onEdit={() => setEditedIds([...editedIds, participant.id])}
          />
        ))}
      </FormProvider>
    </StepLayout>
  )
}

function createValuesByPersonId(participants: CheckoutParticipant[]): HealthFormContext {
  return Object.fromEntries(
    participants.flatMap(({ id, health }) =>
      health ? [[id, createHealthFormValues(health)]] : [],
    ),
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
})

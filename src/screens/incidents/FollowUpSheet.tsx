import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  useCreateIncidentNoteMutation,
  type IncidentResponse,
  type IncidentStatus,
} from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { useIdempotencyKey } from '../../api/useIdempotencyKey'
import {
  BottomSheet,
  Button,
  ChoiceField,
  ErrorNotice,
  TextField,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../components'
import { INCIDENT_STATUSES } from './incidentOptions'

type Props = { incident: IncidentResponse; onClose: () => void }

type Values = { status: IncidentStatus; text: string }

export function FollowUpSheet({ incident, onClose }: Props) {
  const { t } = useTranslation(['incidents', 'common'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const withIdempotencyKey = useIdempotencyKey()
  const [createNote] = useCreateIncidentNoteMutation()
  const [initialStatus] = useState(incident.status)
  const [error, setError] = useState<unknown>()
  const { control, formState, handleSubmit } = useForm<Values>({
    defaultValues: { status: initialStatus, text: '' },
  })
  const { isDirty, isSubmitting } = formState
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })

  function validateText(text: string, { status }: Values) {
    return text.trim() !== '' || status !== initialStatus || t('followUp.nothingToSave')
  }

  async function saveFollowUp({ status, text }: Values) {
    // An unchanged status is omitted, so that it cannot revert a colleague's concurrent change.
    const followUpInput = { text, status: status === initialStatus ? null : status }
    setError(undefined)
    try {
      await withIdempotencyKey(
        (key) => createNote({ id: incident.id, 'Idempotency-Key': key, followUpInput }).unwrap(),
        JSON.stringify(followUpInput),
      )
      onClose()
      showSnackbar(t('followUp.saved'))
    } catch (saveError) {
      setError(saveError)
    }
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('followUp.title')}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:save')}
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={handleSubmit(saveFollowUp)}
          />
        </>
      }>
      <ChoiceField
        control={control}
        name="status"
        label={t('followUp.status')}
        rules={{ deps: 'text' }}
        options={INCIDENT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
      />
      <TextField
        multiline
        control={control}
        name="text"
        label={t('followUp.note')}
        hint={t('followUp.noteHint')}
        maxLength={requestLimits.FollowUpInput.text.maxLength}
        rules={{ validate: validateText }}
      />
      {discardSheet}
    </BottomSheet>
  )
}

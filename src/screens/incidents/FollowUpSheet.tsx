import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { IncidentResponse, IncidentStatus } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  ChoiceField,
  FormLock,
  TextField,
  WriteNotice,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { INCIDENT_STATUSES } from './incidentOptions'

type Props = { incident: IncidentResponse; onClose: () => void }

type Values = { status: IncidentStatus; text: string }

export function FollowUpSheet({ incident, onClose }: Props) {
  const { t } = useTranslation(['incidents', 'requests', 'common'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('createIncidentNote', {
    scope: incident.id,
    onSuccess() {
      onClose()
      showSnackbar(t('followUp.saved'))
    },
  })
  const [initialStatus] = useState(incident.status)
  const { control, formState, handleSubmit } = useForm<Values>({
    defaultValues: { status: initialStatus, text: '' },
  })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: formState.isDirty && !write.isLocked,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  function validateText(text: string, { status }: Values) {
    return text.trim() !== '' || status !== initialStatus || t('followUp.nothingToSave')
  }

  function saveFollowUp({ status, text }: Values) {
    // An unchanged status is omitted, so that it cannot revert a colleague's concurrent change.
    const followUpInput = { text, status: status === initialStatus ? null : status }
    write.send({ id: incident.id, followUpInput }, t('requests:subjects.followUp'))
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('followUp.title')}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('common:save')}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={handleSubmit(saveFollowUp)}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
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
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

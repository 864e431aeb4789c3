import { useTranslation } from 'react-i18next'

import type { IncidentResponse, IncidentStatus } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  ChoiceField,
  FormLock,
  RemoteChangesNotice,
  TextField,
  WriteNotice,
  useEditForm,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { INCIDENT_STATUSES } from './incidentOptions'
import { PersonsField } from './PersonsField'

type Props = { incident: IncidentResponse; onClose: () => void }

type Values = { status: IncidentStatus; text: string; personIds: string[] }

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
  const { form, remoteChanges } = useEditForm({
    record: incident,
    createValues: ({ status }): Values => ({ status, text: '', personIds: [] }),
    describeValues: ({ status }) => ({ [t('followUp.status')]: t(`statuses.${status}`) }),
  })
  const { control, formState, handleSubmit } = form
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: formState.isDirty && !write.isLocked,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  function validateText(text: string, { status, personIds }: Values) {
    const hasChange = text.trim() !== '' || status !== incident.status || personIds.length > 0
    return hasChange || t('followUp.nothingToSave')
  }

  function saveFollowUp({ status, ...additions }: Values) {
    // A note without a status change overwrites no field, so it cannot cause an edit conflict.
    const followUpInput =
      status === incident.status
        ? { ...additions, status: null }
        : { ...additions, status, version: incident.version }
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
      <RemoteChangesNotice changes={remoteChanges} />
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
        {incident.sessionId !== null && (
          <PersonsField
            control={control}
            name="personIds"
            label={t('persons.label')}
            sessionId={incident.sessionId}
            linkedIds={incident.persons.map(({ id }) => id)}
          />
        )}
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

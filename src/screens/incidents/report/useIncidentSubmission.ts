import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors, getErrorMessage, isRefusal } from '../../../api/errors'
import { useCreateIncidentMutation } from '../../../api/generated'
import { useAttachmentUpload, useSnackbar } from '../../../components'
import { combineDateAndTime } from '../../../formatting'
import { useAppSelector } from '../../../redux/hooks'
import type { IncidentFormValues } from '../../../redux/incidentDraft'
import { useClearDraft } from './useClearDraft'

/** Uploads the draft's photos, creates the incident and opens it. A failure keeps the draft. */
export function useIncidentSubmission(form: UseFormReturn<IncidentFormValues>, timeZone: string) {
  const { t } = useTranslation('incidents')
  const navigation = useNavigation()
  const clearDraft = useClearDraft()
  const showSnackbar = useSnackbar()
  const draft = useAppSelector((state) => state.encrypted.incidentDraft)
  const { uploadAttachments, progress } = useAttachmentUpload()
  const [createIncident] = useCreateIncidentMutation()
  const [errorMessage, setErrorMessage] = useState<string>()

  async function sendDraft() {
    if (!draft?.values.type) return
    const { occurredOn, occurredAt, photos, ...fields } = draft.values
    let photoUrls: string[] | undefined
    setErrorMessage(undefined)
    try {
      photoUrls = await uploadAttachments(photos)
      const incident = await createIncident({
        'Idempotency-Key': draft.idempotencyKey,
        incidentInput: {
          ...fields,
          type: draft.values.type,
          occurredAt: combineDateAndTime(occurredOn, occurredAt, timeZone),
          photoUrls,
        },
      }).unwrap()
      finishReport(incident.id)
    } catch (error) {
      if (applyFieldErrors(error, form)) return
      // A photo whose file is missing fails like a lost connection.
      const isUploadFailure = photoUrls === undefined && !isRefusal(error)
      setErrorMessage(isUploadFailure ? t('report.uploadFailed') : getErrorMessage(error))
    }
  }

  function finishReport(incidentId: string) {
    clearDraft()
    showSnackbar(t('report.sent'))
    // The user can leave while the request is in flight.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('IncidentDetail', { incidentId }))
    }
  }

  return { submitReport: form.handleSubmit(sendDraft), progress, errorMessage }
}

import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStore } from 'react-redux'

import { applyFieldErrors, isResponseError } from '../../../api/errors'
import { useAttachmentUpload, useDeletePickedFiles, useSnackbar } from '../../../components'
import { combineDateAndTime } from '../../../formatting'
import { useAppSelector } from '../../../redux/hooks'
import type { IncidentFormValues } from '../../../redux/incidentDraft'
import type { RootState } from '../../../redux/store'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'

/** Uploads the draft's photos, creates the incident and opens it. A failure keeps the draft. */
export function useIncidentSubmission(form: UseFormReturn<IncidentFormValues>, timeZone: string) {
  const { t } = useTranslation(['incidents', 'requests'])
  const navigation = useNavigation()
  const deletePickedFiles = useDeletePickedFiles()
  const showSnackbar = useSnackbar()
  const store = useStore<RootState>()
  const draft = useAppSelector((state) => state.encrypted.incidentDraft)
  const { uploadAttachments, progress } = useAttachmentUpload()
  const [isUploading, setIsUploading] = useState(false)
  const [uploadErrorMessage, setUploadErrorMessage] = useState<string>()
  const write = useIdempotentWrite('createIncident', {
    onSuccess({ id }) {
      deletePickedFiles(form.getValues('photos'))
      showSnackbar(t('report.sent'))
      navigation.dispatch(StackActions.replace('IncidentDetail', { incidentId: id }))
    },
    onError: (error) => applyFieldErrors(error, form),
  })

  async function sendDraft() {
    if (!draft?.values.type) return
    const { occurredOn, occurredAt, photos, ...fields } = draft.values
    write.clearError()
    setUploadErrorMessage(undefined)
    setIsUploading(true)
    try {
      const incidentInput = {
        ...fields,
        type: draft.values.type,
        occurredAt: combineDateAndTime(occurredOn, occurredAt, timeZone),
        photoUrls: await uploadAttachments(photos),
      }
      // After leaving during the upload, the user can have edited or discarded the draft.
      if (store.getState().encrypted.incidentDraft !== draft) return
      await write.send({ incidentInput }, t('requests:subjects.incident'), draft.idempotencyKey)
    } catch (error) {
      // Uploading a missing photo file raises the same error as a network failure.
      setUploadErrorMessage(isResponseError(error) ? error.message : t('report.uploadFailed'))
    } finally {
      setIsUploading(false)
    }
  }

  return {
    submitReport: form.handleSubmit(sendDraft),
    progress,
    uploadErrorMessage,
    write: { ...write, isLocked: isUploading || write.isLocked },
  }
}

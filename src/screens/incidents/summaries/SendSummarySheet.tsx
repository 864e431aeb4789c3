import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors } from '../../../api/errors'
import type { InvolvedPerson } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  FormLock,
  TextField,
  WriteNotice,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../../components'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'

type Props = { incidentId: string; child: InvolvedPerson; onClose: () => void }

export function SendSummarySheet({ incidentId, child, onClose }: Props) {
  const { t } = useTranslation('incidents')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const form = useForm({ defaultValues: { text: child.summaryDraft ?? '' } })
  const write = useIdempotentWrite('sendGuardianSummary', {
    scope: `${incidentId}/${child.id}`,
    onSuccess() {
      onClose()
      showSnackbar(t('summary.sent'))
    },
    onError: (error) => applyFieldErrors(error, form),
  })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: form.formState.isDirty && !write.isLocked,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  function sendSummary({ text }: { text: string }) {
    const guardianSummaryInput = { personId: child.id, text }
    write.send({ id: incidentId, guardianSummaryInput }, t('summary.title'))
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('summary.title')}
      subtitle={child.name}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('summary.send')}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={form.handleSubmit(sendSummary)}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
        <TextField
          required
          multiline
          control={form.control}
          name="text"
          label={t('summary.label')}
          hint={t('summary.hint')}
          maxLength={requestLimits.GuardianSummaryInput.text.maxLength}
        />
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

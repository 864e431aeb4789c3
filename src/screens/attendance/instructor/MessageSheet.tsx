import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type {
  SessionMessageInput,
  SessionMessageResponse,
  SessionResponse,
} from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  FormLock,
  TextField,
  useOfflineReason,
  useSheetDiscardGuard,
  WriteNotice,
} from '../../../components'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'
import { describeSession } from '../describeSession'

type Props = {
  session: SessionResponse
  onSent: (result: SessionMessageResponse) => void
  onClose: () => void
}

export function MessageSheet({ session, onSent, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('createSessionMessage', { scope: session.id, onSuccess: onSent })
  const { control, formState, handleSubmit } = useForm({ defaultValues: { text: '' } })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: formState.isDirty && !write.isLocked,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  function sendMessage(sessionMessageInput: SessionMessageInput) {
    write.send(
      { id: session.id, sessionMessageInput },
      t('message.subject', { title: session.title }),
    )
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('message.title')}
      subtitle={describeSession(session)}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('message.send')}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={handleSubmit(sendMessage)}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
        <TextField
          multiline
          required
          control={control}
          name="text"
          label={t('message.field')}
          hint={t('message.hint')}
          maxLength={requestLimits.SessionMessageInput.text.maxLength}
        />
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  BottomSheet,
  Button,
  FormLock,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
  WriteNotice,
} from '../../components'
import { CardFields, useCardForm } from '../../checkout/payments'

type Props = { onClose: () => void }

export function AddCardSheet({ onClose }: Props) {
  const { t } = useTranslation('financials')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { control, isDirty, submitCard, saveWrite } = useCardForm({ shouldSaveOnEntry: true })
  const { isSubmitting } = useFormState({ control })
  const isLocked = isSubmitting || saveWrite.isLocked
  const [requestError, setRequestError] = useState<unknown>()
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty && !saveWrite.isChecking,
    isSubmitting: isSubmitting && !saveWrite.isChecking,
    onClose,
  })

  async function saveCard() {
    setRequestError(undefined)
    const card = await submitCard().catch(setRequestError)
    if (card) {
      onClose()
      showSnackbar(t('cards.saved'))
    }
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('cards.add')}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={{ ...saveWrite, error: requestError }} />
          <Button
            label={t('cards.save')}
            loading={isLocked}
            disabledReason={offlineReason}
            onPress={saveCard}
          />
        </>
      }>
      <FormLock isLocked={saveWrite.isLocked}>
        <CardFields control={control} />
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

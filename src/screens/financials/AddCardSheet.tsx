import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { markAsWriteError, type ApiError } from '../../api/errors'
import {
  BottomSheet,
  Button,
  ErrorNotice,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../components'
import { CardFields, useCardForm } from '../../checkout/payments'

type Props = { onClose: () => void }

export function AddCardSheet({ onClose }: Props) {
  const { t } = useTranslation('financials')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { control, isDirty, submitCard } = useCardForm({ shouldSaveAtOnce: true })
  const { isSubmitting } = useFormState({ control })
  const [requestError, setRequestError] = useState<unknown>()
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })

  async function saveCard() {
    setRequestError(undefined)
    const card = await submitCard().catch((error: ApiError) =>
      setRequestError(markAsWriteError(error)),
    )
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
          <ErrorNotice error={requestError} />
          <Button
            label={t('cards.save')}
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={saveCard}
          />
        </>
      }>
      <CardFields control={control} />
      {discardSheet}
    </BottomSheet>
  )
}

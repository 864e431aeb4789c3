import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors } from '../../../api/errors'
import { useUpdatePromoCodeMutation, type CheckoutState } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { BottomSheet, Button, ErrorNotice, TextField, useOfflineReason } from '../../../components'
import { getOrderId } from '../../orderItems'

type Props = { checkout: CheckoutState; onClose: () => void }

export function PromoCodeSheet({ checkout, onClose }: Props) {
  const { t } = useTranslation('wizard')
  const offlineReason = useOfflineReason()
  const [updatePromoCode, { isLoading }] = useUpdatePromoCodeMutation()
  const [requestError, setRequestError] = useState<unknown>()
  const form = useForm({ defaultValues: { promoCode: checkout.promoCode ?? '' } })
  const submitCode = form.handleSubmit(({ promoCode }) => saveCode(promoCode))

  async function saveCode(promoCode: string | null) {
    setRequestError(undefined)
    const { error } = await updatePromoCode({
      id: getOrderId(checkout),
      promoCodeUpdate: { promoCode },
    })
    if (!error) onClose()
    else if (!applyFieldErrors(error, form)) setRequestError(error)
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('promoCode.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button
            label={t('promoCode.apply')}
            loading={isLoading}
            disabledReason={offlineReason}
            onPress={submitCode}
          />
          {checkout.promoCode !== null && (
            <Button
              variant="outline"
              label={t('promoCode.remove')}
              disabled={isLoading || Boolean(offlineReason)}
              onPress={() => saveCode(null)}
            />
          )}
        </>
      }>
      <TextField
        control={form.control}
        name="promoCode"
        label={t('promoCode.label')}
        required
        maxLength={requestLimits.PromoCodeUpdate.promoCode.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitCode()}
      />
    </BottomSheet>
  )
}

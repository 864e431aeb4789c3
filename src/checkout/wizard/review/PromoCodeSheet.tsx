import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors } from '../../../api/errors'
import type { CheckoutState } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  FormLock,
  RemoteChangesNotice,
  TextField,
  useOfflineReason,
  WriteNotice,
} from '../../../components'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'
import { getOrderId, getOrderTitle } from '../../orderItems'

type Props = { checkout: CheckoutState; onClose: () => void }

export function PromoCodeSheet({ checkout, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'requests'])
  const offlineReason = useOfflineReason()
  const orderId = getOrderId(checkout)
  const savedCode = checkout.promoCode ?? ''
  const [initialCode] = useState(savedCode)
  const form = useForm({
    values: { promoCode: savedCode },
    resetOptions: { keepDirtyValues: true },
  })
  const write = useIdempotentWrite('updatePromoCode', {
    scope: orderId,
    onSuccess: onClose,
    onError: (error) => applyFieldErrors(error, form),
  })
  const submitCode = form.handleSubmit(({ promoCode }) => saveCode(promoCode))
  const isEdited = form.formState.dirtyFields.promoCode
  const hasRemoteChange = isEdited && savedCode !== initialCode && !write.isLocked
  const remoteChange = {
    label: t('promoCode.title'),
    previousText: initialCode,
    text: savedCode,
    isOverwritten: true,
  }

  function saveCode(promoCode: string | null) {
    write.send(
      { id: orderId, promoCodeUpdate: { promoCode, expectedPromoCode: checkout.promoCode } },
      t('requests:subjects.promoCode', { title: getOrderTitle(checkout) }),
    )
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('promoCode.title')}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('promoCode.apply')}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={submitCode}
          />
          {checkout.promoCode !== null && (
            <Button
              variant="outline"
              label={t('promoCode.remove')}
              disabled={write.isLocked || Boolean(offlineReason)}
              onPress={() => saveCode(null)}
            />
          )}
        </>
      }>
      <RemoteChangesNotice changes={hasRemoteChange ? [remoteChange] : []} />
      <FormLock isLocked={write.isLocked}>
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
      </FormLock>
    </BottomSheet>
  )
}

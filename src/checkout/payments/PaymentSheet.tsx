import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaymentSummary } from '../../api/generated'
import {
  BottomSheet,
  Button,
  Notice,
  useOfflineReason,
  useSheetDiscardGuard,
} from '../../components'
import { formatCurrency } from '../../formatting'
import { PaymentMethodPicker } from './PaymentMethodPicker'
import { PaymentOutcome } from './PaymentOutcome'
import { useCardPayment, type SendPayment } from './useCardPayment'

type Props = {
  title: string
  subtitle?: string
  /** Null while the member has not entered a valid amount. */
  amountCents: number | null
  currency: string
  sendPayment: SendPayment
  /** Validates the fields among `children`; false cancels the submission. */
  validateFields?: () => Promise<boolean>
  onSuccess?: (payment: PaymentSummary) => void
  onClose: () => void
  /** Shown above the cards, such as an order summary. */
  children?: ReactNode
}

/** Render it only while it is open, so that closing it discards the card number. */
export function PaymentSheet({
  title,
  subtitle,
  amountCents,
  currency,
  sendPayment,
  validateFields,
  onSuccess,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation(['payment', 'common'])
  const offlineReason = useOfflineReason()
  const { paymentMethod, submitPayment, isSubmitting, payment, errorMessage } = useCardPayment({
    sendPayment,
    onSuccess,
  })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: !payment && paymentMethod.hasUnsavedInput,
    isSubmitting,
    onClose,
  })

  async function validateAndSubmit() {
    if (!validateFields || (await validateFields())) await submitPayment()
  }

  const payLabel = amountCents
    ? t('payAmount', { amount: formatCurrency(amountCents, currency) })
    : t('pay')
  const footer = payment ? (
    <Button label={t('common:done')} onPress={onClose} />
  ) : (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={payLabel}
        icon="lock-outline"
        loading={isSubmitting}
        disabled={!paymentMethod.isReady}
        disabledReason={offlineReason}
        onPress={validateAndSubmit}
      />
    </>
  )

  return (
    <BottomSheet visible title={title} subtitle={subtitle} footer={footer} onClose={requestClose}>
      {payment ? (
        <PaymentOutcome payment={payment} />
      ) : (
        <>
          {children}
          <PaymentMethodPicker paymentMethod={paymentMethod} />
        </>
      )}
      {discardSheet}
    </BottomSheet>
  )
}

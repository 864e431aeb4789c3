import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PaymentSummary } from '../../api/generated'
import {
  BottomSheet,
  Button,
  FormLock,
  Notice,
  WriteNotice,
  useOfflineReason,
  useSheetDiscardGuard,
} from '../../components'
import { formatCurrency } from '../../formatting'
import type { WriteName } from '../../writes/endpoints'
import { PaymentMethodPicker } from './PaymentMethodPicker'
import { PaymentOutcome } from './PaymentOutcome'
import { useCardPayment, type PaymentRequest } from './useCardPayment'

type Props<Name extends WriteName> = {
  title: string
  subtitle?: string
  /** Null while the member has not entered a valid amount. */
  amountCents: number | null
  currency: string
  request: PaymentRequest<Name>
  /** Disables Pay and is shown under it. */
  disabledReason?: string
  /** Validates the fields among `children`; false cancels the submission. */
  validateFields?: () => Promise<boolean>
  onSuccess?: (payment: PaymentSummary) => void
  onClose: () => void
  /** Shown above the cards, such as an order summary. */
  children?: ReactNode
}

/** Render it only while it is open, so that closing it discards the card number. */
export function PaymentSheet<Name extends WriteName>({
  title,
  subtitle,
  amountCents,
  currency,
  request,
  disabledReason,
  validateFields,
  onSuccess,
  onClose,
  children,
}: Props<Name>) {
  const { t } = useTranslation(['payment', 'requests', 'common'])
  const offlineReason = useOfflineReason()
  const { paymentMethod, submitPayment, write, payment, failureMessage } = useCardPayment(
    request,
    onSuccess,
  )
  // The sheet can open on an earlier payment, to which its subtitle and fields do not apply.
  const [hasEarlierPayment, setHasEarlierPayment] = useState(write.isLocked)
  const showsEarlierPayment = hasEarlierPayment && (write.isLocked || payment !== null)
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: !payment && !write.isLocked && paymentMethod.hasUnsavedInput,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  async function validateAndSubmit() {
    setHasEarlierPayment(false)
    if (!validateFields || (await validateFields())) await submitPayment()
  }

  const payLabel = amountCents
    ? t('payAmount', { amount: formatCurrency(amountCents, currency) })
    : t('pay')
  const footer = payment ? (
    <Button label={t('common:done')} onPress={onClose} />
  ) : (
    <>
      {failureMessage ? (
        <Notice tone="error" message={failureMessage} />
      ) : (
        <WriteNotice write={write} />
      )}
      <Button
        label={write.isChecking ? t('requests:checking.label') : payLabel}
        icon="lock-outline"
        loading={write.isLocked}
        disabled={!paymentMethod.isReady}
        disabledReason={write.isLocked ? undefined : (offlineReason ?? disabledReason)}
        onPress={validateAndSubmit}
      />
    </>
  )

  return (
    <BottomSheet
      visible
      title={title}
      subtitle={showsEarlierPayment ? undefined : subtitle}
      footer={footer}
      onClose={requestClose}>
      {payment && <PaymentOutcome payment={payment} />}
      {!payment && !showsEarlierPayment && (
        <FormLock isLocked={write.isLocked}>
          {children}
          <PaymentMethodPicker paymentMethod={paymentMethod} />
        </FormLock>
      )}
      {discardSheet}
    </BottomSheet>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCompleteCheckoutMutation } from '../../../api/generated'
import { Button, EmptyState, Notice, ScreenFooter, useOfflineReason } from '../../../components'
import { formatCurrency } from '../../../formatting'
import { PaymentMethodPicker, PaymentOutcome, useCardPayment } from '../../payments'
import { HoldNotice } from '../hold/HoldNotice'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { SavedWizard } from '../Wizard'
import { describeOrder } from './describeOrder'
import { TotalRow } from './TotalRow'

type Props = { wizard: SavedWizard }

export function CardPaymentStep({ wizard }: Props) {
  const { checkout, hold } = wizard
  const { registration, totalCents } = checkout
  const { t } = useTranslation(['wizard', 'payment', 'common'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const [completeCheckout] = useCompleteCheckoutMutation()
  const isProcessing = checkout.step === 'processing'
  // If `hasEarlierCharge` is true and the checkout is no longer processing, that charge failed.
  const [hasEarlierCharge, setHasEarlierCharge] = useState(isProcessing)
  // An error applies only to the hold under which the payment was attempted.
  const [attemptedHoldExpiresAt, setAttemptedHoldExpiresAt] = useState(checkout.holdExpiresAt)
  const { paymentMethod, submitPayment, isSubmitting, payment, errorMessage } = useCardPayment({
    sendPayment,
  })

  async function sendPayment(cardId: string, idempotencyKey: string) {
    setHasEarlierCharge(false)
    const result = await completeCheckout({
      id: registration.id,
      'Idempotency-Key': idempotencyKey,
      checkoutRequest: { cardId, expectedTotalCents: totalCents },
    }).unwrap()
    await wizard.reloadCheckout()
    return result.payment
  }

  function attemptPayment() {
    setAttemptedHoldExpiresAt(checkout.holdExpiresAt)
    submitPayment()
  }

  const heading = { title: t('payment.title'), subtitle: describeOrder(checkout) }

  if (payment || isProcessing) {
    return (
      <StepLayout
        {...heading}
        wizard={{ ...wizard, openPreviousStep: undefined }}
        footer={
          <ScreenFooter>
            <Button variant="outline" label={t('common:done')} onPress={navigation.goBack} />
          </ScreenFooter>
        }>
        {payment ? (
          <PaymentOutcome payment={payment} />
        ) : (
          <EmptyState
            icon="credit-card-clock-outline"
            title={t('payment:outcome.pending.title')}
            message={t('payment:outcome.pending.message')}
          />
        )}
      </StepLayout>
    )
  }

  const currentError = attemptedHoldExpiresAt === checkout.holdExpiresAt ? errorMessage : null
  const failureMessage = currentError ?? (hasEarlierCharge ? t('payment.failed') : null)
  const amount = formatCurrency(totalCents, registration.branch.currency)
  return (
    <StepLayout
      {...heading}
      wizard={wizard}
      hasChanges={paymentMethod.hasUnsavedInput}
      footer={
        <ScreenFooter>
          {failureMessage ? <Notice tone="error" message={failureMessage} /> : null}
          <Button
            icon="lock-outline"
            label={t('payment:payAmount', { amount })}
            loading={isSubmitting}
            disabled={!paymentMethod.isReady}
            disabledReason={offlineReason}
            onPress={attemptPayment}
          />
        </ScreenFooter>
      }>
      <StepSection>
        <TotalRow checkout={checkout} />
        {hold && <HoldNotice hold={hold} />}
      </StepSection>
      <PaymentMethodPicker paymentMethod={paymentMethod} />
    </StepLayout>
  )
}

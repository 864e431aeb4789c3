import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  Button,
  EmptyState,
  Notice,
  ScreenFooter,
  WriteNotice,
  useOfflineReason,
} from '../../../components'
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
  const { t } = useTranslation(['wizard', 'payment', 'requests', 'common'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const amount = formatCurrency(totalCents, registration.branch.currency)
  const isProcessing = checkout.step === 'processing'
  // If `hasEarlierCharge` is true and the checkout is no longer processing, that charge failed.
  const [hasEarlierCharge, setHasEarlierCharge] = useState(isProcessing)
  // An error applies only to the hold under which the payment was attempted.
  const [attemptedHoldExpiresAt, setAttemptedHoldExpiresAt] = useState(checkout.holdExpiresAt)
  const { paymentMethod, submitPayment, write, payment, failureMessage } = useCardPayment({
    endpointName: 'completeCheckout',
    scope: registration.id,
    subject: t('requests:subjects.purchase', { amount, title: registration.title }),
    buildArgs: (cardId) => ({
      id: registration.id,
      checkoutRequest: { cardId, expectedTotalCents: totalCents },
    }),
    async getPayment(result) {
      await wizard.reloadCheckout()
      return result.payment
    },
  })

  function attemptPayment() {
    setHasEarlierCharge(false)
    setAttemptedHoldExpiresAt(checkout.holdExpiresAt)
    submitPayment()
  }

  const heading = { title: t('payment.title'), subtitle: describeOrder(checkout) }

  if (payment || (isProcessing && !write.isLocked)) {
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

  const isErrorCurrent = attemptedHoldExpiresAt === checkout.holdExpiresAt
  const currentFailure = isErrorCurrent ? failureMessage : null
  const declineMessage = currentFailure ?? (hasEarlierCharge ? t('payment.failed') : null)
  return (
    <StepLayout
      {...heading}
      wizard={wizard}
      isLocked={write.isLocked}
      hasChanges={paymentMethod.hasUnsavedInput}
      footer={
        <ScreenFooter>
          {declineMessage && !write.isLocked ? (
            <Notice tone="error" message={declineMessage} />
          ) : (
            <WriteNotice write={isErrorCurrent ? write : { ...write, error: undefined }} />
          )}
          <Button
            icon="lock-outline"
            label={t('payment:payAmount', { amount })}
            loading={write.isLocked}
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

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DepositOption } from '../../../api/generated'
import {
  Button,
  EmptyState,
  Notice,
  ScreenFooter,
  WriteNotice,
  useOfflineReason,
} from '../../../components'
import { formatCurrency } from '../../../formatting'
import { getOrderId, getOrderTitle } from '../../orderItems'
import { PaymentMethodPicker, PaymentOutcome, useCardPayment } from '../../payments'
import { HoldNotice } from '../hold/HoldNotice'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { SavedWizard } from '../Wizard'
import { AutopayConsent } from './AutopayConsent'
import { describeOrder } from './describeOrder'
import { TotalRow } from './TotalRow'

type Props = {
  wizard: SavedWizard
  /** Null to pay the total. */
  deposit: DepositOption | null
}

export function CardPaymentStep({ wizard, deposit }: Props) {
  const { checkout, hold } = wizard
  const { registration, totalCents } = checkout
  const { t } = useTranslation(['wizard', 'payment', 'requests', 'common'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const { currency } = registration.branch
  const amount = formatCurrency(deposit?.depositCents ?? totalCents, currency)
  // Consent applies to one installment schedule, so it resets when the schedule changes.
  const schedule = JSON.stringify(deposit?.installments)
  const [agreedSchedule, setAgreedSchedule] = useState<string>()
  const hasConsent = agreedSchedule === schedule
  const isProcessing = checkout.step === 'processing'
  // If `hasEarlierCharge` is true and the checkout is no longer processing, that charge failed.
  const [hasEarlierCharge, setHasEarlierCharge] = useState(isProcessing)
  // An error applies only to the hold under which the payment was attempted.
  const [attemptedHoldExpiresAt, setAttemptedHoldExpiresAt] = useState(checkout.holdExpiresAt)
  const { paymentMethod, submitPayment, write, payment, failureMessage } = useCardPayment({
    endpointName: 'completeCheckout',
    scope: getOrderId(checkout),
    isForAutopay: deposit !== null,
    subject: t('requests:subjects.purchase', { amount, title: getOrderTitle(checkout) }),
    buildArgs: (cardId) => ({
      id: registration.id,
      checkoutRequest: {
        cardId,
        expectedTotalCents: totalCents,
        autopayInstallments: deposit?.installments,
      },
    }),
    getPayment: (result) => result.payment,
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
            disabledReason={
              offlineReason ?? (hasConsent ? undefined : t('deposit.consentRequired'))
            }
            onPress={attemptPayment}
          />
        </ScreenFooter>
      }>
      <StepSection>
        <TotalRow checkout={checkout} depositCents={deposit?.depositCents} />
        {hold && <HoldNotice hold={hold} />}
      </StepSection>
      {deposit && (
        <AutopayConsent
          deposit={deposit}
          currency={currency}
          checked={hasConsent}
          onChange={(isChecked) => setAgreedSchedule(isChecked ? schedule : undefined)}
        />
      )}
      <PaymentMethodPicker paymentMethod={paymentMethod} />
    </StepLayout>
  )
}

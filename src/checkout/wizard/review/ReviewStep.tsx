import { useTranslation } from 'react-i18next'

import { Button, Text } from '../../../components'
import { describeCancelDeadline } from '../../../offerings/scheduleText'
import { getOrderTitle, listOrderItems, type Activity } from '../../orderItems'
import { HoldFooter } from '../hold/HoldFooter'
import { HoldNotice } from '../hold/HoldNotice'
import { ConfirmWithoutCardFooter } from '../payment/ConfirmWithoutCardFooter'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { SavedWizard } from '../Wizard'
import { ActivityRows } from './ActivityRows'
import { describeUnpaidItems } from './orderText'
import { PaymentOptions } from './PaymentOptions'
import { PersonRows } from './PersonRows'
import { PriceSummary } from './PriceSummary'

type Props = {
  wizard: SavedWizard
  prefersDeposit: boolean
  onDepositChange: (prefersDeposit: boolean) => void
  onEditActivity: (activity: Activity) => void
}

export function ReviewStep({ wizard, prefersDeposit, onDepositChange, onEditActivity }: Props) {
  const { checkout, hold } = wizard
  const { deposit, paymentMode, totalCents } = checkout
  const { t } = useTranslation('wizard')
  const [first, ...others] = listOrderItems(checkout)
    .map(({ registration }) => registration)
    .sort((a, b) => Date.parse(a.cancelDeadline) - Date.parse(b.cancelDeadline))
  const deadline = describeCancelDeadline({ ...first, priceCents: totalCents })
  const notes = [
    ...describeUnpaidItems(checkout),
    others.length > 0 ? t('review.firstDeadline', { title: first.title, deadline }) : deadline,
  ]

  const footer =
    paymentMode === 'free' ? (
      <ConfirmWithoutCardFooter wizard={wizard} />
    ) : (
      <HoldFooter hold={hold}>
        <Button
          label={t('review.continue')}
          aria-label={t('review.continueToPayment')}
          onPress={wizard.openNextStep}
        />
      </HoldFooter>
    )

  return (
    <StepLayout
      wizard={wizard}
      title={t('review.title')}
      subtitle={getOrderTitle(checkout)}
      footer={footer}>
      <PersonRows checkout={checkout} />
      <StepSection>
        <PriceSummary checkout={checkout} />
        {deposit && paymentMode === 'card' && (
          <PaymentOptions
            checkout={checkout}
            deposit={deposit}
            isDeposit={prefersDeposit}
            onChange={onDepositChange}
          />
        )}
        {hold && paymentMode === 'free' && <HoldNotice hold={hold} />}
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textSecondary">
            {note}
          </Text>
        ))}
      </StepSection>
      {first.kind === 'program' && <ActivityRows checkout={checkout} onSelect={onEditActivity} />}
    </StepLayout>
  )
}

import { useTranslation } from 'react-i18next'

import type { CheckoutParticipant } from '../../../api/generated'
import { Button, ListRow, OfferingCard, ScreenFooter, Text } from '../../../components'
import { formatPrice, joinDetails } from '../../../formatting'
import { describeCancelDeadline, formatSchedule } from '../../../offerings/scheduleText'
import { HoldNotice } from '../hold/HoldNotice'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { SavedWizard } from '../Wizard'
import { ConfirmWithoutCardFooter } from './ConfirmWithoutCardFooter'
import { TotalRow } from './TotalRow'

type Props = { wizard: SavedWizard }

export function ReviewStep({ wizard }: Props) {
  const { offering, checkout, hold } = wizard
  const { t } = useTranslation('wizard')
  const { currency } = offering.branch

  function describeParticipant({ quantity, forms }: CheckoutParticipant): string {
    if (offering.kind === 'event') {
      const unitPrice = formatPrice(checkout.unitPriceCents, currency)
      return `${t('event.spotCount', { count: quantity })} × ${unitPrice}`
    }
    return joinDetails(
      forms.length > 0 && t('review.formsSigned', { count: forms.length }),
      t('review.healthConfirmed'),
    )
  }

  const footer =
    checkout.paymentMode === 'free' ? (
      <ConfirmWithoutCardFooter wizard={wizard} />
    ) : (
      <ScreenFooter>
        <Button label={t('review.continue')} onPress={wizard.openNextStep} />
      </ScreenFooter>
    )

  return (
    <StepLayout wizard={wizard} title={t('review.title')} footer={footer}>
      <StepSection>
        <OfferingCard
          compact
          category={offering.category}
          photoUrl={offering.photoUrl}
          title={offering.title}
          subtitle={joinDetails(formatSchedule(offering), offering.branch.name)}
        />
      </StepSection>
      {checkout.participants.map((participant) => (
        <ListRow
          key={participant.id}
          title={participant.firstName}
          subtitle={describeParticipant(participant)}
          value={formatPrice(participant.amountCents, currency)}
        />
      ))}
      <StepSection>
        <TotalRow checkout={checkout} />
        {hold && <HoldNotice hold={hold} />}
        <Text variant="caption" color="textSecondary">
          {describeCancelDeadline(offering)}
        </Text>
      </StepSection>
    </StepLayout>
  )
}

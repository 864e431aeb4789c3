import { useTranslation } from 'react-i18next'

import { Text } from '../../../components'
import { PayAtDeskNotice } from '../../payments'
import { HoldNotice } from '../hold/HoldNotice'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { SavedWizard } from '../Wizard'
import { ConfirmWithoutCardFooter } from './ConfirmWithoutCardFooter'
import { describeOrder } from './describeOrder'
import { TotalRow } from './TotalRow'

type Props = { wizard: SavedWizard }

export function DeskPaymentStep({ wizard }: Props) {
  const { checkout, hold } = wizard
  const { t } = useTranslation('wizard')
  return (
    <StepLayout
      wizard={wizard}
      title={t('payment.title')}
      subtitle={describeOrder(checkout)}
      footer={<ConfirmWithoutCardFooter wizard={wizard} />}>
      <StepSection>
        <TotalRow checkout={checkout} />
        {hold && <HoldNotice hold={hold} />}
        <PayAtDeskNotice />
        <Text variant="bodySmall" color="textSecondary">
          {t('payment.deskExplanation')}
        </Text>
      </StepSection>
    </StepLayout>
  )
}

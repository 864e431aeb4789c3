import { useTranslation } from 'react-i18next'

import type { DepositOption } from '../../../api/generated'
import { Checkbox } from '../../../components'
import { formatInstallments } from '../review/orderText'
import { StepSection } from '../StepSection'

type Props = {
  deposit: DepositOption
  currency: string
  checked: boolean
  onChange: (checked: boolean) => void
}

export function AutopayConsent({ deposit, currency, ...checkboxProps }: Props) {
  const { t } = useTranslation('wizard')
  return (
    <StepSection>
      <Checkbox
        {...checkboxProps}
        flush
        label={t('deposit.consent')}
        description={t('deposit.consentTerms', {
          installments: formatInstallments(deposit, currency),
        })}
      />
    </StepSection>
  )
}

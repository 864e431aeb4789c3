import { useTranslation } from 'react-i18next'

import { Notice } from '../../components'
import { formatCurrency } from '../../formatting'

type Props = { amountCents: number; currency: string }

export function RefundNotice({ amountCents, currency }: Props) {
  const { t } = useTranslation('registrations')
  if (amountCents === 0) return null
  return (
    <Notice
      tone="success"
      icon="cash-refund"
      title={t('refund.title', { amount: formatCurrency(amountCents, currency) })}
      message={t('refund.message')}
    />
  )
}

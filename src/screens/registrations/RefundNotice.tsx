import { useTranslation } from 'react-i18next'

import { Notice } from '../../components'
import { formatCurrency } from '../../formatting'

type Props = {
  creditCents: number
  /** The part of `creditCents` that exceeds the unpaid balance. */
  refundCents: number
  lostDiscountCents: number
  currency: string
}

export function RefundNotice({ creditCents, refundCents, lostDiscountCents, currency }: Props) {
  const { t } = useTranslation('registrations')
  const amounts = [
    ['refund.title', refundCents],
    ['refund.credit', creditCents - refundCents],
    ['refund.lostDiscount', lostDiscountCents],
    ['refund.message', refundCents],
  ] as const
  const [title, ...details] = amounts
    .filter(([, cents]) => cents > 0)
    .map(([key, cents]) => t(key, { amount: formatCurrency(cents, currency) }))
  if (!title) return null
  if (details.length === 0) return <Notice tone="success" icon="cash-refund" message={title} />
  return <Notice tone="success" icon="cash-refund" title={title} message={details.join('\n')} />
}

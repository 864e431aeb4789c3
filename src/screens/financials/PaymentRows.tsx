import { useTranslation } from 'react-i18next'

import type { PaymentSummary } from '../../api/generated'
import { formatDate, joinDetails } from '../../formatting'
import { i18n } from '../../i18n'
import { AmountRow } from './AmountRow'
import { getPaymentTag, getRefundTag } from './statusTags'

type Props = { payment: PaymentSummary; title: string; timeZone: string; onPress?: () => void }

/** A payment followed by its refunds. */
export function PaymentRows({ payment, title, timeZone, onPress }: Props) {
  const { t } = useTranslation('financials')
  const method = describePaymentMethod(payment)
  return (
    <>
      <AmountRow
        title={title}
        subtitle={joinDetails(formatDate(payment.at, timeZone, 'short'), method)}
        tag={getPaymentTag(payment)}
        amountCents={payment.amountCents}
        currency={payment.currency}
        onPress={onPress}
      />
      {payment.refunds.map((refund) => (
        <AmountRow
          key={refund.id}
          icon="arrow-u-left-top"
          title={t('payments.refund')}
          subtitle={joinDetails(
            formatDate(refund.createdAt, timeZone, 'short'),
            refund.status === 'due' || refund.status === 'paid_out' ? t('payments.desk') : method,
          )}
          tag={getRefundTag(refund)}
          amountCents={-refund.amountCents}
          currency={payment.currency}
        />
      ))}
    </>
  )
}

/** "Visa 4242", "Cash" or "Check": short enough for a row that also has a tag and an amount. */
function describePaymentMethod({ method, cardBrand, cardLast4 }: PaymentSummary): string {
  if (method !== 'card') return i18n.t(`payments.${method}`, { ns: 'financials' })
  const brandName = i18n.t(`brands.${cardBrand ?? 'other'}`, { ns: 'payment' })
  return cardLast4 ? `${brandName} ${cardLast4}` : brandName
}

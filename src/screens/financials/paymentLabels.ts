import type { PaymentSummary } from '../../api/generated'
import { i18n } from '../../i18n'

/** "Visa 4242", "Cash" or "Check": short enough for a row that also has a tag and an amount. */
export function describePaymentMethod({ method, cardBrand, cardLast4 }: PaymentSummary): string {
  if (method !== 'card') return i18n.t(`payments.${method}`, { ns: 'financials' })
  const brandName = i18n.t(`brands.${cardBrand ?? 'other'}`, { ns: 'payment' })
  return cardLast4 ? `${brandName} ${cardLast4}` : brandName
}

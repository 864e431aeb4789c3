import type { CardBrand, CardSummary } from '../../api/generated'
import { i18n } from '../../i18n'

/** "Visa ending in 4242". Both values are null in an anonymized payment. */
export function describeCard(brand: CardBrand | null, last4: string | null): string {
  const brandName = i18n.t(`brands.${brand ?? 'other'}`, { ns: 'payment' })
  return last4 ? i18n.t('card.name', { ns: 'payment', brand: brandName, last4 }) : brandName
}

/** "Expires 08/29" or "Expired 08/25". */
export function describeCardExpiry({ expMonth, expYear, isExpired }: CardSummary): string {
  const date = `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`
  return i18n.t(isExpired ? 'card.expired' : 'card.expires', { ns: 'payment', date })
}

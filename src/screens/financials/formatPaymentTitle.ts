import type { PaymentResponse } from '../../api/generated'
import { formatList } from '../../formatting'
import { i18n } from '../../i18n'

const MAX_LISTED_INVOICES = 2

/** Names the invoices that a payment paid, or the first one and the number of others. */
export function formatPaymentTitle({ allocations }: PaymentResponse): string {
  const descriptions = allocations.map(({ description }) => description)
  if (descriptions.length <= MAX_LISTED_INVOICES) return formatList(descriptions)
  return i18n.t('payments.severalInvoices', {
    ns: 'financials',
    first: descriptions[0],
    otherCount: descriptions.length - 1,
  })
}

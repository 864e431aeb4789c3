import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { InvoiceSummary } from '../../api/generated'
import { Text } from '../../components'
import { formatCalendarDate, formatCurrency, joinDetails } from '../../formatting'
import { AmountRow } from './AmountRow'
import { getInvoiceTag, isFullyRefunded } from './statusTags'

type Props = { invoice: InvoiceSummary }

export function InvoiceRow({ invoice }: Props) {
  const { t } = useTranslation('financials')
  const navigation = useNavigation()
  const isOpen = invoice.status === 'open'
  const date = isOpen
    ? t('invoices.due', { date: formatCalendarDate(invoice.dueDate, 'short') })
    : formatCalendarDate(invoice.issuedAt, 'short')
  return (
    <AmountRow
      title={invoice.description}
      subtitle={joinDetails(invoice.number, date)}
      tag={getInvoiceTag(invoice)}
      amountCents={isFullyRefunded(invoice) ? invoice.refundedCents : invoice.totalCents}
      currency={invoice.currency}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}>
      {isOpen && invoice.paidCents > 0 && (
        <Text variant="caption" color="warning">
          {t('invoices.remaining', {
            amount: formatCurrency(invoice.balanceCents, invoice.currency),
          })}
        </Text>
      )}
    </AmountRow>
  )
}

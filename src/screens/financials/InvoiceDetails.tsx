import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { InvoiceResponse } from '../../api/generated'
import { ListRow, Notice, SectionHeader, Tag, Text, useExternalApps } from '../../components'
import { formatCalendarDate, joinDetails } from '../../formatting'
import {
  describeReceipt,
  DocumentSheet,
  hasReceipt,
  type PdfDocument,
} from '../../checkout/documents'
import { PayAtDeskNotice, useCanPayByCard } from '../../checkout/payments'
import { spacing } from '../../theme'
import { AmountRow } from './AmountRow'
import { InvoiceAutopayNotice } from './InvoiceAutopayNotice'
import { InvoiceTotals } from './InvoiceTotals'
import { PaymentRows } from './PaymentRows'
import { getInvoiceTag } from './statusTags'

type Props = { invoice: InvoiceResponse }

export function InvoiceDetails({ invoice }: Props) {
  const { t } = useTranslation('financials')
  const { callPhone } = useExternalApps()
  const canPayByCard = useCanPayByCard()
  const [receipt, setReceipt] = useState<PdfDocument | null>(null)
  const { branch } = invoice
  const isOpen = invoice.status === 'open'
  const issuedText = t('invoice.issued', { date: formatCalendarDate(invoice.issuedAt, 'medium') })
  const due = t('invoices.due', { date: formatCalendarDate(invoice.dueDate, 'medium') })
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.numberRow}>
          <Text variant="label" color="link">
            {invoice.number}
          </Text>
          <Tag {...getInvoiceTag(invoice)} />
        </View>
        <Text role="heading" variant="headline">
          {invoice.description}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {isOpen ? joinDetails(issuedText, due) : issuedText}
        </Text>
        {invoice.hasPendingPayment && (
          <Notice
            tone="warning"
            icon="clock-outline"
            message={t('balance.pending')}
            style={styles.notice}
          />
        )}
        {isOpen && canPayByCard && !invoice.hasPendingPayment && (
          <InvoiceAutopayNotice invoiceId={invoice.id} style={styles.notice} />
        )}
        {isOpen && !canPayByCard && <PayAtDeskNotice style={styles.notice} />}
      </View>

      <SectionHeader title={t('invoice.charges')} />
      {invoice.lines.map((line) => (
        <AmountRow
          key={line.id}
          title={line.description}
          subtitle={formatCalendarDate(line.date, 'medium')}
          amountCents={line.amountCents}
          currency={invoice.currency}
        />
      ))}
      <InvoiceTotals invoice={invoice} />

      {invoice.payments.length > 0 && <SectionHeader title={t('invoice.payments')} />}
      {invoice.payments.map((payment) => (
        <PaymentRows
          key={payment.id}
          payment={payment}
          title={t(payment.method === 'card' ? 'payments.cardPayment' : 'payments.deskPayment')}
          timeZone={branch.timezone}
          onPress={
            hasReceipt(payment)
              ? () => setReceipt(describeReceipt(payment, branch.timezone))
              : undefined
          }
        />
      ))}
      {receipt && <DocumentSheet pdf={receipt} onClose={() => setReceipt(null)} />}

      <SectionHeader title={t('invoice.questions')} />
      <ListRow
        chevron
        icon="phone-outline"
        title={t('invoice.call', { branch: branch.name })}
        subtitle={branch.phone}
        onPress={() => callPhone(branch.phone)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  notice: { marginTop: spacing.md },
})

import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { InvoiceSummary } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { OptionGroup, TextField } from '../../components'
import { formatCurrency, joinDetails } from '../../formatting'
import { PaymentSheet } from '../../checkout/payments'
import { spacing } from '../../theme'
import { parseAmountCents } from './parseAmountCents'

type Props = {
  /** The current state of the invoices that the sheet was opened for. */
  invoices: InvoiceSummary[]
  onClose: () => void
}

export function InvoicePaymentSheet({ invoices, onClose }: Props) {
  const { t } = useTranslation(['financials', 'requests'])
  const { currency } = useMe().homeBranch
  // Fixed at opening, because an invoice leaves `invoices` once it is paid.
  const [subtitle] = useState(() =>
    invoices.length === 1
      ? joinDetails(invoices[0].description, invoices[0].number)
      : t('sheet.invoiceCount', { count: invoices.length }),
  )
  const [portion, setPortion] = useState<'full' | 'partial'>('full')
  const { control, trigger } = useForm({ mode: 'onChange', defaultValues: { amount: '' } })
  const amount = useWatch({ control, name: 'amount' })

  const payableInvoices = invoices.filter(
    ({ status, hasPendingPayment }) => status === 'open' && !hasPendingPayment,
  )
  const balanceCents = payableInvoices.reduce((sum, invoice) => sum + invoice.balanceCents, 0)
  const balance = formatCurrency(balanceCents, currency)
  const amountCents = portion === 'full' ? balanceCents : (parseAmountCents(amount) ?? 0)

  function validateAmount(text: string) {
    const cents = parseAmountCents(text)
    if (!cents) return t('sheet.amountInvalid')
    return cents <= balanceCents || t('sheet.amountTooLarge', { balance })
  }

  return (
    <PaymentSheet
      title={t('sheet.title')}
      subtitle={subtitle}
      amountCents={amountCents > 0 && amountCents <= balanceCents ? amountCents : null}
      currency={currency}
      request={{
        endpointName: 'createPayment',
        subject: t('requests:subjects.payment', { amount: formatCurrency(amountCents, currency) }),
        buildArgs: (cardId) => ({
          paymentCreate: { invoiceIds: payableInvoices.map(({ id }) => id), amountCents, cardId },
        }),
        getPayment: (payment) => payment,
      }}
      disabledReason={balanceCents === 0 ? t('sheet.nothingDue') : undefined}
      validateFields={async () => portion === 'full' || trigger('amount', { shouldFocus: true })}
      onClose={onClose}>
      <View style={styles.amount}>
        <OptionGroup
          value={portion}
          onChange={setPortion}
          label={t('sheet.portion')}
          options={[
            { value: 'full', label: t('sheet.full', { balance }) },
            { value: 'partial', label: t('sheet.partial') },
          ]}
        />
        {portion === 'partial' && (
          <TextField
            control={control}
            name="amount"
            label={t('sheet.amount')}
            hint={payableInvoices.length > 1 ? t('sheet.allocationHint') : undefined}
            placeholder="0.00"
            rules={{ validate: validateAmount }}
            inputMode="decimal"
            autoFocus
          />
        )}
      </View>
    </PaymentSheet>
  )
}

const styles = StyleSheet.create({
  amount: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})

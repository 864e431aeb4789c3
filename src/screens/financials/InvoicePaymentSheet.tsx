import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useCreatePaymentMutation, type InvoiceSummary } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { OptionGroup, TextField } from '../../components'
import { formatCurrency, joinDetails } from '../../formatting'
import { PaymentSheet } from '../../checkout/payments'
import { spacing } from '../../theme'
import { parseAmountCents } from './parseAmountCents'

type Props = {
  /** The invoices as they were when the sheet opened, so that a refetch cannot change the amount. */
  invoices: InvoiceSummary[]
  onClose: () => void
}

export function InvoicePaymentSheet({ invoices, onClose }: Props) {
  const { t } = useTranslation('financials')
  const { currency } = useMe().homeBranch
  const [createPayment] = useCreatePaymentMutation()
  const [portion, setPortion] = useState<'full' | 'partial'>('full')
  const { control, trigger } = useForm({ mode: 'onChange', defaultValues: { amount: '' } })
  const amount = useWatch({ control, name: 'amount' })

  const balanceCents = invoices.reduce((sum, invoice) => sum + invoice.balanceCents, 0)
  const balance = formatCurrency(balanceCents, currency)
  const amountCents = portion === 'full' ? balanceCents : (parseAmountCents(amount) ?? 0)
  const singleInvoice = invoices.length === 1 ? invoices[0] : undefined

  function validateAmount(text: string) {
    const cents = parseAmountCents(text)
    if (!cents) return t('sheet.amountInvalid')
    return cents <= balanceCents || t('sheet.amountTooLarge', { balance })
  }

  function sendPayment(cardId: string, idempotencyKey: string) {
    return createPayment({
      'Idempotency-Key': idempotencyKey,
      paymentCreate: { invoiceIds: invoices.map((invoice) => invoice.id), amountCents, cardId },
    }).unwrap()
  }

  return (
    <PaymentSheet
      title={t('sheet.title')}
      subtitle={
        singleInvoice
          ? joinDetails(singleInvoice.description, singleInvoice.number)
          : t('sheet.invoiceCount', { count: invoices.length })
      }
      amountCents={amountCents > 0 && amountCents <= balanceCents ? amountCents : null}
      currency={currency}
      sendPayment={sendPayment}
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
            hint={singleInvoice ? undefined : t('sheet.allocationHint')}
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

import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BranchSummary, RentalQuote } from '../../api/generated'
import { RadioRow, SectionHeader } from '../../components'
import { formatCurrency, formatDate } from '../../formatting'
import type { RentalFormValues } from './useRentalRequest'

type Props = {
  control: Control<RentalFormValues>
  quote: RentalQuote
  branch: BranchSummary
  isInstant: boolean
}

/** Deposit or full amount. It is hidden when the two are equal. */
export function PaymentOptionField({ control, quote, branch, isInstant }: Props) {
  const { t } = useTranslation('rentals')
  const { field } = useController({ control, name: 'paymentOption' })
  if (quote.remainderCents === 0) return null

  const depositKey = quote.depositCents > 0 ? 'deposit' : 'later'
  const descriptionPrefix = isInstant ? 'instant.payment' : 'payment'
  const values = {
    percent: quote.depositPercent,
    deposit: formatCurrency(quote.depositCents, branch.currency),
    remainder: formatCurrency(quote.remainderCents, branch.currency),
    total: formatCurrency(quote.totalCents, branch.currency),
    date: formatDate(quote.startsAt, branch.timezone),
  }
  return (
    <>
      <SectionHeader title={t('payment.title')} />
      <View role="radiogroup" aria-label={t('payment.title')}>
        <RadioRow
          label={t(`payment.${depositKey}`, values)}
          description={t(`${descriptionPrefix}.${depositKey}Description`, values)}
          selected={field.value === 'deposit'}
          onPress={() => field.onChange('deposit')}
        />
        <RadioRow
          label={t('payment.full')}
          description={t(`${descriptionPrefix}.fullDescription`, values)}
          selected={field.value === 'full'}
          onPress={() => field.onChange('full')}
        />
      </View>
    </>
  )
}

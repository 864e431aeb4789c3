import { useTranslation } from 'react-i18next'

import type { BalanceResponse } from '../../api/generated'
import { formatCalendarDate, formatCurrency } from '../../formatting'
import { useOpenTab } from '../../navigation/useOpenTab'
import { useCanPayByCard } from '../../checkout/payments'
import { FloatingCard } from './FloatingCard'

/** `balance` must have an open invoice. */
type Props = { balance: BalanceResponse }

export function BalanceCard({ balance }: Props) {
  const { t } = useTranslation('home')
  const openTab = useOpenTab()
  const canPayByCard = useCanPayByCard()
  const { currency, dueDate, isOverdue } = balance.openInvoices.reduce((earliest, invoice) =>
    invoice.dueDate < earliest.dueDate ? invoice : earliest,
  )
  return (
    <FloatingCard
      title={formatCurrency(balance.balanceCents, currency)}
      subtitle={
        isOverdue
          ? t('cards.overdue')
          : t('cards.due', { date: formatCalendarDate(dueDate, 'short') })
      }
      actionLabel={t(canPayByCard ? 'cards.pay' : 'cards.view')}
      onPress={() => openTab('Financials')}
    />
  )
}

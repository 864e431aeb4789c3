import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AutopayPlan } from '../../api/generated'
import { AutopaySheet, InstallmentRow } from '../../checkout/autopay'
import { CardBrandMark, describeCard, describeCardExpiry } from '../../checkout/payments'
import { ListRow, SectionHeader } from '../../components'

type Props = { plan: AutopayPlan; onPay: (invoiceIds: string[]) => void }

export function AutopayPlanSection({ plan, onPay }: Props) {
  const { t } = useTranslation('autopay')
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { card, installments } = plan
  const payableInvoiceIds = installments
    .filter(({ status }) => status !== 'processing')
    .map(({ invoice }) => invoice.id)
  const payAction = { label: t('payNow'), onPress: () => onPay(payableInvoiceIds) }
  return (
    <>
      <SectionHeader
        large
        title={plan.description}
        action={payableInvoiceIds.length > 0 ? payAction : undefined}
      />
      <ListRow
        chevron
        leading={<CardBrandMark brand={card?.brand ?? 'other'} muted={!card || card.isExpired} />}
        title={t(card ? 'on' : 'off')}
        subtitle={card ? describeCard(card.brand, card.last4) : t('offHint')}
        tags={card?.isExpired ? [{ label: describeCardExpiry(card), tone: 'error' }] : []}
        onPress={() => setIsSheetOpen(true)}
      />
      {installments.map((installment) => (
        <InstallmentRow
          key={installment.invoice.id}
          installment={installment}
          onPress={() =>
            navigation.navigate('InvoiceDetail', { invoiceId: installment.invoice.id })
          }
        />
      ))}
      {isSheetOpen && <AutopaySheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetBalanceQuery } from '../../api/generated'
import { Header, HeaderTabs, Screen } from '../../components'
import { useCanPayByCard } from '../../checkout/payments'
import { BalanceSummary } from './BalanceSummary'
import { CardList } from './CardList'
import { InvoiceList } from './InvoiceList'
import { InvoicePaymentSheet } from './InvoicePaymentSheet'
import { PaymentList } from './PaymentList'

const SECTIONS = ['invoices', 'payments', 'cards'] as const

export function FinancialsScreen() {
  const { t } = useTranslation('financials')
  const canPayByCard = useCanPayByCard()
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('invoices')
  const { data: balance } = useGetBalanceQuery()
  // An invoice that is issued while the sheet is open must not raise its amount.
  const [invoiceIdsToPay, setInvoiceIdsToPay] = useState<string[] | null>(null)
  const tabs = SECTIONS.filter((key) => key !== 'cards' || canPayByCard).map((key) => ({
    key,
    label: t(`sections.${key}`),
  }))
  return (
    <Screen
      header={
        <>
          <Header title={t('title')} leading="menu">
            <BalanceSummary onPay={setInvoiceIdsToPay} />
          </Header>
          <HeaderTabs tabs={tabs} selectedKey={section} onSelect={setSection} />
        </>
      }>
      {section === 'invoices' && <InvoiceList />}
      {section === 'payments' && <PaymentList />}
      {section === 'cards' && <CardList />}
      {invoiceIdsToPay && balance && (
        <InvoicePaymentSheet
          invoices={balance.openInvoices.filter(({ id }) => invoiceIdsToPay.includes(id))}
          onClose={() => setInvoiceIdsToPay(null)}
        />
      )}
    </Screen>
  )
}

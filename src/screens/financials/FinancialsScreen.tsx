import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { InvoiceSummary } from '../../api/generated'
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
  const [invoicesToPay, setInvoicesToPay] = useState<InvoiceSummary[] | null>(null)
  const tabs = SECTIONS.filter((key) => key !== 'cards' || canPayByCard).map((key) => ({
    key,
    label: t(`sections.${key}`),
  }))
  return (
    <Screen
      header={
        <>
          <Header title={t('title')} leading="menu">
            <BalanceSummary onPay={setInvoicesToPay} />
          </Header>
          <HeaderTabs tabs={tabs} selectedKey={section} onSelect={setSection} />
        </>
      }>
      {section === 'invoices' && <InvoiceList />}
      {section === 'payments' && <PaymentList />}
      {section === 'cards' && <CardList />}
      {invoicesToPay && (
        <InvoicePaymentSheet invoices={invoicesToPay} onClose={() => setInvoicesToPay(null)} />
      )}
    </Screen>
  )
}

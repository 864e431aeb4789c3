import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListStatementsQuery, type PaymentResponse } from '../../api/generated'
import { usePaymentPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useMe } from '../../api/MeContext'
import { useInfiniteList } from '../../api/useInfiniteList'
import {
  describeReceipt,
  DocumentSheet,
  hasReceipt,
  type PdfDocument,
} from '../../checkout/documents'
import { Header, ListSkeleton, QueryList, QueryView, Screen, SectionHeader } from '../../components'
import { formatDate } from '../../formatting'
import { AmountRow } from './AmountRow'
import { BrowseEmptyState } from './BrowseEmptyState'
import { formatPaymentTitle } from './formatPaymentTitle'
import { StatementList } from './StatementList'
import { getPaymentTag } from './statusTags'

export function DocumentsScreen() {
  const { t } = useTranslation('documents')
  const { timezone } = useMe().homeBranch
  const statementsQuery = useListStatementsQuery()
  const paymentsQuery = useInfiniteList(usePaymentPagesInfiniteQuery({}))
  const [selectedPdf, selectPdf] = useState<PdfDocument | null>(null)
  const refetch = () => Promise.all([statementsQuery.refetch(), paymentsQuery.refetch()])

  function renderReceipt(payment: PaymentResponse) {
    const pdf = describeReceipt(payment, timezone)
    return (
      <AmountRow
        icon="receipt-text-outline"
        title={formatPaymentTitle(payment)}
        subtitle={pdf.subtitle}
        tag={payment.status === 'refunded' ? getPaymentTag(payment) : undefined}
        amountCents={payment.amountCents}
        currency={payment.currency}
        onPress={() => selectPdf(pdf)}
      />
    )
  }

  const statementSection = (
    <>
      <SectionHeader title={t('statements')} />
      <QueryView query={statementsQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(statements) => <StatementList statements={statements} onSelect={selectPdf} />}
      </QueryView>
    </>
  )

  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryList
        query={{ ...paymentsQuery, refetch }}
        getItems={(payments) => payments.filter(hasReceipt)}
        getKey={(payment) => payment.id}
        getSectionTitle={({ at }) => t('receipts', { month: formatDate(at, timezone, 'month') })}
        renderItem={renderReceipt}
        header={paymentsQuery.currentData?.length ? statementSection : null}
        empty={<BrowseEmptyState icon="file-document-outline" message={t('empty')} />}
      />
      {selectedPdf && <DocumentSheet pdf={selectedPdf} onClose={() => selectPdf(null)} />}
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'

import { useInvoicePagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { QueryList } from '../../components'
import { formatCalendarDate } from '../../formatting'
import { BrowseEmptyState } from './BrowseEmptyState'
import { InvoiceRow } from './InvoiceRow'
import { useRefetchWithBalance } from './useRefetchWithBalance'

export function InvoiceList() {
  const { t } = useTranslation('financials')
  const query = useInfiniteList(useInvoicePagesInfiniteQuery({}))
  const refetch = useRefetchWithBalance(query.refetch)
  return (
    <QueryList
      query={{ ...query, refetch }}
      getItems={(invoices) => invoices}
      getKey={(invoice) => invoice.id}
      getSectionTitle={(invoice) => formatCalendarDate(invoice.issuedAt, 'month')}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={<BrowseEmptyState icon="receipt-text-outline" message={t('invoices.empty')} />}
    />
  )
}

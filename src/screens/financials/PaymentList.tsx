import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { type PaymentResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { usePaymentPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { DocumentsRow } from '../../checkout/documents'
import { QueryList } from '../../components'
import { formatDate } from '../../formatting'
import { BrowseEmptyState } from './BrowseEmptyState'
import { formatPaymentTitle } from './formatPaymentTitle'
import { PaymentRows } from './PaymentRows'
import { useRefetchWithBalance } from './useRefetchWithBalance'

export function PaymentList() {
  const { t } = useTranslation('financials')
  const navigation = useNavigation()
  const { timezone } = useMe().homeBranch
  const query = useInfiniteList(usePaymentPagesInfiniteQuery({}))
  const refetch = useRefetchWithBalance(query.refetch)

  function renderPayment(payment: PaymentResponse) {
    const { invoiceId } = payment
    return (
      <PaymentRows
        payment={payment}
        title={formatPaymentTitle(payment)}
        timeZone={timezone}
        onPress={invoiceId ? () => navigation.navigate('InvoiceDetail', { invoiceId }) : undefined}
      />
    )
  }

  return (
    <QueryList
      query={{ ...query, refetch }}
      getItems={(payments) => payments}
      getKey={(payment) => payment.id}
      getSectionTitle={(payment) => formatDate(payment.at, timezone, 'month')}
      renderItem={renderPayment}
      header={query.currentData?.length ? <DocumentsRow /> : null}
      empty={<BrowseEmptyState icon="cash-multiple" message={t('payments.empty')} />}
    />
  )
}

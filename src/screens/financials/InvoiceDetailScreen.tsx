import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetInvoiceQuery } from '../../api/generated'
import {
  Button,
  DetailSkeleton,
  Header,
  QueryView,
  Screen,
  ScreenFooter,
  ScrollContent,
  useOfflineReason,
} from '../../components'
import { formatCurrency } from '../../formatting'
import type { ScreenProps } from '../../navigation/params'
import { useCanPayByCard } from '../../checkout/payments'
import { InvoiceDetails } from './InvoiceDetails'
import { InvoicePaymentSheet } from './InvoicePaymentSheet'

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation('financials')
  const canPayByCard = useCanPayByCard()
  const offlineReason = useOfflineReason()
  const query = useGetInvoiceQuery({ invoiceId: route.params.invoiceId })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <Screen header={<Header title={t('invoice.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(invoice) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <InvoiceDetails invoice={invoice} />
            </ScrollContent>
            {invoice.status === 'open' && canPayByCard && (
              <ScreenFooter
                summary={{
                  label: t('balance.due'),
                  value: formatCurrency(invoice.balanceCents, invoice.currency),
                }}>
                <Button
                  label={t('invoice.pay')}
                  disabled={invoice.hasPendingPayment}
                  disabledReason={offlineReason}
                  onPress={() => setIsSheetOpen(true)}
                />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryView>
      {isSheetOpen && query.currentData && (
        <InvoicePaymentSheet invoices={[query.currentData]} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  )
}

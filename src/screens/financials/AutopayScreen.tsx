import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useGetAutopayQuery } from '../../api/generated'
import { Header, ListSkeleton, Notice, QueryView, Screen, ScrollContent } from '../../components'
import { spacing } from '../../theme'
import { AutopayPlanSection } from './AutopayPlanSection'
import { BrowseEmptyState } from './BrowseEmptyState'
import { InvoicePaymentSheet } from './InvoicePaymentSheet'
import { listAutopayPlans } from './listAutopayPlans'

export function AutopayScreen() {
  const { t } = useTranslation('autopay')
  const query = useGetAutopayQuery()
  const [invoiceIdsToPay, setInvoiceIdsToPay] = useState<string[] | null>(null)
  const plans = listAutopayPlans(query.currentData)
  const invoices = plans.flatMap((plan) => plan.installments.map(({ invoice }) => invoice))
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={4} leading="badge" />}
        isEmpty={() => plans.length === 0}
        empty={<BrowseEmptyState icon="calendar-sync-outline" message={t('empty')} />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            {plans.map((plan) => (
              <AutopayPlanSection
                key={plan.scope === 'dues' ? plan.scope : plan.consentId}
                plan={plan}
                onPay={setInvoiceIdsToPay}
              />
            ))}
            <Notice icon="bell-outline" message={t('noticeHint')} style={styles.notice} />
          </ScrollContent>
        )}
      </QueryView>
      {invoiceIdsToPay && (
        <InvoicePaymentSheet
          invoices={invoices.filter(({ id }) => invoiceIdsToPay.includes(id))}
          onClose={() => setInvoiceIdsToPay(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
})

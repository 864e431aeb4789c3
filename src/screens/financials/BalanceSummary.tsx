import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGetBalanceQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Button, Tag, Text, useOfflineReason } from '../../components'
import { formatCurrency } from '../../formatting'
import { useCanPayByCard } from '../../checkout/payments'
import { COMPACT_FONT_SCALE_LIMIT, spacing, useIsCompactLayout } from '../../theme'
import { useHasPendingWrite } from '../../writes/pendingWrites'

type Props = { onPay: (invoiceIds: string[]) => void }

export function BalanceSummary({ onPay }: Props) {
  const { t } = useTranslation(['financials', 'payment', 'common'])
  const { homeBranch, isHouseholdHead } = useMe()
  const canPayByCard = useCanPayByCard()
  const isCompact = useIsCompactLayout()
  const offlineReason = useOfflineReason()
  const { currentData: balance, isError, refetch } = useGetBalanceQuery()
  const hasPendingPayment = useHasPendingWrite('createPayment')
  const openInvoices = balance?.openInvoices ?? []
  const payableInvoices = openInvoices.filter((invoice) => !invoice.hasPendingPayment)
  const hasLoadError = !balance && isError && !offlineReason

  function getNote() {
    if (hasLoadError) return t('balance.loadError')
    if (hasPendingPayment) return t('balance.checking')
    if (openInvoices.length === 0) return isHouseholdHead ? undefined : t('balance.ownOnly')
    if (!canPayByCard) return t('payment:payAtDesk')
    if (payableInvoices.length < openInvoices.length) return t('balance.pending')
    return offlineReason
  }

  const note = getNote()
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible>
          <Text variant="label" color="textSecondary">
            {t('balance.due')}
          </Text>
          <Text
            variant="display"
            color={balance ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {balance ? formatCurrency(balance.balanceCents, homeBranch.currency) : '—'}
          </Text>
        </View>
        {hasLoadError && (
          <Button small variant="outline" label={t('balance.reload')} onPress={refetch} />
        )}
        {balance?.balanceCents === 0 && (
          <Tag tone="success" icon="check" label={t('balance.settled')} />
        )}
        {canPayByCard && payableInvoices.length > 0 && (
          <Button
            variant="inverse"
            label={t('payment:pay')}
            disabled={Boolean(offlineReason)}
            onPress={() => onPay(payableInvoices.map(({ id }) => id))}
            style={!isCompact && styles.payButton}
          />
        )}
      </View>
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  payButton: { minWidth: 110 },
})

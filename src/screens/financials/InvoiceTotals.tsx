import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { InvoiceSummary } from '../../api/generated'
import { Text } from '../../components'
import { formatCurrency } from '../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../theme'

type Props = { invoice: InvoiceSummary }

export function InvoiceTotals({ invoice }: Props) {
  const { t } = useTranslation('financials')
  const styles = useStyles(createStyles)
  const { currency, totalCents, paidCents, refundedCents } = invoice
  const rows = [
    { label: t('invoice.total'), amountCents: totalCents },
    invoice.status === 'void'
      ? { label: t('status.void'), amountCents: 0 - totalCents }
      : {
          label: t(refundedCents > 0 ? 'invoice.paidAfterRefunds' : 'invoice.paid'),
          amountCents: paidCents,
        },
  ]
  return (
    <View style={styles.totals}>
      {rows.map(({ label, amountCents }) => (
        <View accessible key={label} style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyMedium">{formatCurrency(amountCents, currency)}</Text>
        </View>
      ))}
      <View accessible style={[styles.row, styles.balanceRow]}>
        <Text variant="heading">{t('balance.due')}</Text>
        <Text variant="title">{formatCurrency(invoice.balanceCents, currency)}</Text>
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    totals: {
      gap: spacing.sm,
      marginHorizontal: spacing.gutter,
      marginTop: spacing.lg,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    balanceRow: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outline },
  })
}

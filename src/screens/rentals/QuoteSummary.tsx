import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RentalQuote } from '../../api/generated'
import { SectionHeader, Text } from '../../components'
import { formatCurrency } from '../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../theme'

type Props = { quote: RentalQuote; currency: string }

export function QuoteSummary({ quote, currency }: Props) {
  const { t } = useTranslation('rentals')
  const styles = useStyles(createStyles)
  const hours = t('hourCount', { count: quote.hourCount })

  function renderLine(label: string, amountCents: number, variant: 'bodySmall' | 'heading') {
    return (
      <View key={label} accessible style={styles.line}>
        <Text variant={variant} style={styles.label}>
          {label}
        </Text>
        <Text variant={variant}>{formatCurrency(amountCents, currency)}</Text>
      </View>
    )
  }

  return (
    <>
      <SectionHeader title={t('price.title')} />
      <View style={styles.panel}>
        {renderLine(
          `${hours} × ${formatCurrency(quote.hourlyCents, currency)}`,
          quote.spaceCents,
          'bodySmall',
        )}
        {quote.extras.map((extra) => renderLine(extra.name, extra.priceCents, 'bodySmall'))}
        <View style={styles.total}>
          {renderLine(t('price.total'), quote.totalCents, 'heading')}
        </View>
      </View>
    </>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    panel: {
      gap: spacing.sm,
      marginHorizontal: spacing.gutter,
      marginTop: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    line: { flexDirection: 'row', gap: spacing.md },
    label: { flex: 1 },
    total: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.outline },
  })
}

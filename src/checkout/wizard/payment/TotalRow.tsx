import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CheckoutState } from '../../../api/generated'
import { Text } from '../../../components'
import { formatCurrency, formatPrice } from '../../../formatting'
import { spacing } from '../../../theme'

type Props = {
  checkout: CheckoutState
  /** Set when only a deposit is paid now. */
  depositCents?: number
}

export function TotalRow({ checkout, depositCents }: Props) {
  const { t } = useTranslation('wizard')

  function renderAmount(label: string, amount: string) {
    return (
      <View accessible role="group" aria-label={`${label} ${amount}`} style={styles.row}>
        <Text variant="title">{label}</Text>
        <Text variant="title">{amount}</Text>
      </View>
    )
  }

  const { currency } = checkout.registration.branch
  return (
    <View>
      {renderAmount(t('review.total'), formatPrice(checkout.totalCents, currency))}
      {depositCents !== undefined &&
        renderAmount(t('deposit.dueToday'), formatCurrency(depositCents, currency))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
})

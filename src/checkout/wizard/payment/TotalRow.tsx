import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CheckoutState } from '../../../api/generated'
import { Text } from '../../../components'
import { formatPrice } from '../../../formatting'
import { spacing } from '../../../theme'

type Props = { checkout: CheckoutState }

export function TotalRow({ checkout }: Props) {
  const { t } = useTranslation('wizard')
  const total = formatPrice(checkout.totalCents, checkout.registration.branch.currency)
  return (
    <View accessible role="group" aria-label={`${t('review.total')} ${total}`} style={styles.row}>
      <Text variant="title">{t('review.total')}</Text>
      <Text variant="title">{total}</Text>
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

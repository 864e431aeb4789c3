import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { StatusBadge, Text, useAnnouncement } from '../../components'
import { formatCurrency } from '../../formatting'
import { spacing } from '../../theme'
import { describeCard } from './cardLabels'
import type { AcceptedPayment } from './useCardPayment'

type Props = { payment: AcceptedPayment }

/** Replaces the payment form once a payment is pending or has succeeded. */
export function PaymentOutcome({ payment }: Props) {
  const { t } = useTranslation('payment')
  const isPending = payment.status === 'pending'
  const title = t(`outcome.${payment.status}.title`)
  useAnnouncement(title)
  return (
    <View style={styles.container}>
      {isPending ? (
        <StatusBadge tone="warning" />
      ) : (
        <StatusBadge tone="success" icon="check-bold" />
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="display" align="center">
        {formatCurrency(payment.amountCents, payment.currency)}
      </Text>
      <Text variant="bodyMedium" align="center">
        {describeCard(payment.cardBrand, payment.cardLast4)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
        {t(`outcome.${payment.status}.message`)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: spacing.xxl },
  message: { marginTop: spacing.sm },
})

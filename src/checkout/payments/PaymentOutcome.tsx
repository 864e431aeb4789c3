import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Icon, Text, useAnnouncement } from '../../components'
import { formatCurrency } from '../../formatting'
import { radii, spacing, useTheme } from '../../theme'
import { describeCard } from './cardLabels'
import type { AcceptedPayment } from './useCardPayment'

type Props = { payment: AcceptedPayment }

/** Replaces the payment form once a payment is pending or has succeeded. */
export function PaymentOutcome({ payment }: Props) {
  const { t } = useTranslation('payment')
  const { colors } = useTheme()
  const isPending = payment.status === 'pending'
  const title = t(`outcome.${payment.status}.title`)
  useAnnouncement(title)
  return (
    <View style={styles.container}>
      <View
        aria-hidden
        style={[
          styles.badge,
          { backgroundColor: isPending ? colors.warningContainer : colors.successContainer },
        ]}>
        {isPending ? (
          <ActivityIndicator size="large" color={colors.warning} />
        ) : (
          <Icon name="check-bold" size={40} color="success" />
        )}
      </View>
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
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  message: { marginTop: spacing.sm },
})

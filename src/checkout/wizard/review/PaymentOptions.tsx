import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CheckoutState, DepositOption } from '../../../api/generated'
import { RadioRow, Text } from '../../../components'
import { formatCurrency } from '../../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../../theme'
import { formatInstallments } from './orderText'

type Props = {
  checkout: CheckoutState
  deposit: DepositOption
  isDeposit: boolean
  onChange: (isDeposit: boolean) => void
}

export function PaymentOptions({ checkout, deposit, isDeposit, onChange }: Props) {
  const { t } = useTranslation('wizard')
  const styles = useStyles(createStyles)
  const { currency } = checkout.registration.branch
  const options = [
    {
      value: true,
      amountCents: deposit.depositCents,
      description: t('deposit.later', { installments: formatInstallments(deposit, currency) }),
    },
    { value: false, amountCents: checkout.totalCents, description: t('deposit.nothingMore') },
  ]

  return (
    <View role="radiogroup" aria-label={t('deposit.title')} style={styles.group}>
      <Text variant="label" color="textSecondary">
        {t('deposit.title')}
      </Text>
      {options.map(({ value, amountCents, description }) => (
        <View key={String(value)} style={[styles.option, value === isDeposit && styles.selected]}>
          <RadioRow
            flush
            label={t('deposit.today', { amount: formatCurrency(amountCents, currency) })}
            description={description}
            selected={value === isDeposit}
            onPress={() => onChange(value)}
          />
        </View>
      ))}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: { gap: spacing.sm },
    option: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.card,
    },
    selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  })
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { useGetAutopayQuery } from '../../api/generated'
import { describeInstallment } from '../../checkout/autopay'
import { describeCard } from '../../checkout/payments'
import { Notice } from '../../components'
import { listAutopayPlans } from './listAutopayPlans'

type Props = { invoiceId: string; style?: StyleProp<ViewStyle> }

/** Says when autopay charges the invoice, and nothing if it does not cover it. */
export function InvoiceAutopayNotice({ invoiceId, style }: Props) {
  const { t } = useTranslation('autopay')
  const navigation = useNavigation()
  const installment = listAutopayPlans(useGetAutopayQuery().currentData)
    .flatMap(({ card, installments }) => installments.map((item) => ({ ...item, card })))
    .find(({ invoice }) => invoice.id === invoiceId)
  if (!installment?.card) return null
  return (
    <Notice
      icon="calendar-sync-outline"
      tone={installment.status === 'scheduled' ? 'neutral' : 'warning'}
      title={describeInstallment(installment)}
      message={describeCard(installment.card.brand, installment.card.last4)}
      action={{ label: t('manage'), onPress: () => navigation.navigate('Autopay') }}
      style={style}
    />
  )
}

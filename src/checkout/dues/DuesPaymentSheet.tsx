import { useTranslation } from 'react-i18next'

import type { UnpaidDues } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { formatCurrency } from '../../formatting'
import { PaymentSheet } from '../payments'

type Props = { dues: UnpaidDues; onClose: () => void }

export function DuesPaymentSheet({ dues: { amountCents, invoiceIds }, onClose }: Props) {
  const { t } = useTranslation(['membership', 'requests'])
  const { currency } = useMe().homeBranch
  return (
    <PaymentSheet
      title={t('dues.sheetTitle')}
      amountCents={amountCents}
      currency={currency}
      request={{
        endpointName: 'createPayment',
        subject: t('requests:subjects.payment', { amount: formatCurrency(amountCents, currency) }),
        buildArgs: (cardId) => ({ paymentCreate: { invoiceIds, amountCents, cardId } }),
        getPayment: (payment) => payment,
      }}
      onClose={onClose}
    />
  )
}

import { useTranslation } from 'react-i18next'

import type { AutopayInstallment } from '../../api/generated'
import { ListRow } from '../../components'
import { formatCalendarDate, formatCurrency } from '../../formatting'
import { i18n } from '../../i18n'

type Props = { installment: AutopayInstallment; onPress?: () => void }

export function InstallmentRow({ installment, onPress }: Props) {
  const { t } = useTranslation('autopay')
  const { invoice, status } = installment
  const isDeclined = status === 'retrying' || status === 'failed'
  return (
    <ListRow
      title={invoice.description}
      subtitle={describeInstallment(installment)}
      tags={isDeclined ? [{ label: t('declined'), tone: 'error' }] : []}
      value={formatCurrency(invoice.balanceCents, invoice.currency)}
      onPress={onPress}
    />
  )
}

/** "Autopay on May 31", "Due May 31" and the like. */
export function describeInstallment({ status, date }: AutopayInstallment): string {
  return i18n.t(`installment.${status}`, { ns: 'autopay', date: formatCalendarDate(date, 'short') })
}

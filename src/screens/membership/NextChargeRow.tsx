import { useTranslation } from 'react-i18next'

import type { MembershipManagement } from '../../api/generated'
import { DuesAutopayRow } from '../../checkout/autopay'
import { formatCalendarDate, formatCurrency } from '../../formatting'

type Props = { management: MembershipManagement }

export function NextChargeRow({ management: { nextCharge, currency } }: Props) {
  const { t } = useTranslation('membership')
  if (!nextCharge) return null
  const { amountCents, dueDate, interval } = nextCharge
  return (
    <DuesAutopayRow
      title={t('charge', {
        amount: formatCurrency(amountCents, currency),
        date: formatCalendarDate(dueDate, interval === 'yearly' ? 'medium' : 'short'),
      })}
      period={t(`intervals.${interval}`)}
    />
  )
}

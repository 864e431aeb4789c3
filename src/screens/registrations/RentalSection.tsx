import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ListRow, SectionHeader } from '../../components'
import { formatCurrency } from '../../formatting'

type Props = { registration: RegistrationResponse }

export function RentalSection({ registration: { rental, status, branch } }: Props) {
  const { t } = useTranslation('registrations')
  const formatAmount = (amountCents: number) => formatCurrency(amountCents, branch.currency)
  if (!rental) return null

  const dueOnApproval = t(`rental.dueOnApproval.${rental.paymentOption}`, {
    amount: formatAmount(rental.dueOnApprovalCents),
  })
  return (
    <>
      <SectionHeader title={t('rental.purpose')} />
      <ListRow
        icon="account-group-outline"
        title={rental.purpose}
        subtitle={t('rental.headcount', { count: rental.headcount })}
      />
      <SectionHeader title={t('rental.price')} />
      <ListRow
        titleVariant="body"
        title={t('rental.hours', {
          count: rental.hourCount,
          rate: formatAmount(rental.hourlyCents),
        })}
        value={formatAmount(rental.spaceCents)}
      />
      {rental.extras.map(({ name, priceCents }) => (
        <ListRow key={name} titleVariant="body" title={name} value={formatAmount(priceCents)} />
      ))}
      <ListRow
        titleVariant="heading"
        title={t('rental.total')}
        subtitle={status === 'requested' ? dueOnApproval : null}
        value={formatAmount(rental.priceCents)}
      />
    </>
  )
}

import { useTranslation } from 'react-i18next'

import type { ProgramDetail } from '../../api/generated'
import { ListRow } from '../../components'
import { formatCalendarDate, formatCurrency, joinDetails } from '../../formatting'

type Props = { program: ProgramDetail }

export function PriceRows({ program }: Props) {
  const { t } = useTranslation('programs')
  const { siblingDiscountPercent, depositCents, extras, branch } = program
  return (
    <>
      {siblingDiscountPercent > 0 && (
        <ListRow
          icon="tag-outline"
          title={t('prices.siblingTitle', { percent: siblingDiscountPercent })}
          subtitle={t('prices.siblingDetails')}
        />
      )}
      {depositCents !== null && (
        <ListRow
          icon="calendar-clock-outline"
          title={t('prices.depositTitle', {
            amount: formatCurrency(depositCents, branch.currency),
          })}
          subtitle={t('prices.depositDetails', {
            date: formatCalendarDate(program.balanceDueDate, 'medium'),
          })}
        />
      )}
      {extras.length > 0 && (
        <ListRow
          icon="plus-circle-outline"
          title={t('prices.extras')}
          subtitle={extras
            .map(({ name, priceCents }) =>
              joinDetails(name, formatCurrency(priceCents, branch.currency)),
            )
            .join('\n')}
        />
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'

import type {
  CheckoutParticipant,
  CheckoutState,
  RegistrationResponse,
} from '../../../api/generated'
import { Avatar, ListRow } from '../../../components'
import { formatDate, formatDateTime, formatPrice, joinDetails } from '../../../formatting'
import { getActivityTitle, groupByActivity, listOrderItems } from '../../orderItems'
import { formatItemCount } from './orderText'

type Props = {
  checkout: CheckoutState
  /** Compact rows without prices, for a confirmation. */
  isSummary?: boolean
}

/** One row for each person of the order, with what they take part in. */
export function PersonRows({ checkout, isSummary = false }: Props) {
  const { t } = useTranslation('wizard')
  const { currency, timezone } = checkout.registration.branch
  const allRegistrations = listOrderItems(checkout).map(({ registration }) => registration)
  const hasSeveralActivities = groupByActivity(allRegistrations).length > 1

  function describeActivity(registrations: RegistrationResponse[]): string {
    const [first] = registrations
    if (first.group?.unit === 'week') {
      const dates = registrations.map(({ startsAt }) => formatDate(startsAt, timezone)).join(', ')
      return joinDetails(hasSeveralActivities && getActivityTitle(first), dates)
    }
    return registrations
      .map(({ title, startsAt }) =>
        joinDetails(
          allRegistrations.length > 1 && title,
          t('participants.starts', { date: formatDateTime(startsAt, timezone) }),
        ),
      )
      .join('\n')
  }

  function renderRow({ id, firstName, colorIndex, quantity, amountCents }: CheckoutParticipant) {
    const registrations = allRegistrations.filter(({ participants }) =>
      participants.some((item) => item.id === id),
    )
    const hasCount = registrations.length > 1 || registrations[0].group?.unit === 'week'
    const subtitle =
      registrations[0].kind === 'event'
        ? `${t('event.spotCount', { count: quantity })} × ${formatPrice(checkout.unitPriceCents, currency)}`
        : groupByActivity(registrations).map(describeActivity).join('\n')
    return (
      <ListRow
        key={id}
        flush={isSummary}
        leading={<Avatar name={firstName} colorIndex={colorIndex} size={isSummary ? 24 : 44} />}
        title={joinDetails(
          firstName,
          hasCount && formatItemCount(registrations.length, registrations),
        )}
        titleVariant={isSummary ? 'bodyMedium' : 'heading'}
        subtitle={subtitle}
        value={isSummary ? undefined : formatPrice(amountCents, currency)}
      />
    )
  }

  return checkout.participants.map(renderRow)
}

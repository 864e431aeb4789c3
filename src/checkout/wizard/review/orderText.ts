import type { CheckoutState, DepositOption, RegistrationResponse } from '../../../api/generated'
import {
  formatCalendarDate,
  formatCurrency,
  formatDateRange,
  formatDeadline,
  formatList,
} from '../../../formatting'
import { i18n } from '../../../i18n'

const t = i18n.getFixedT(null, ['wizard', 'offerings'])

/** "3 weeks" if each of `registrations` is a week of a group, and otherwise "3 programs". */
export function formatItemCount(count: number, registrations: RegistrationResponse[]): string {
  return registrations.every(({ group }) => group?.unit === 'week')
    ? t('offerings:group.week.count', { count })
    : t('review.programCount', { count })
}

/** The dates of a week, or the title of another program. */
export function getItemName({
  group,
  title,
  startsAt,
  endsAt,
  branch,
}: RegistrationResponse): string {
  return group?.unit === 'week' ? formatDateRange(startsAt, endsAt, branch.timezone) : title
}

/** "$398.50 on May 31 and $230.00 on Jun 7". */
export function formatInstallments({ installments }: DepositOption, currency: string): string {
  return formatList(
    installments.map(({ amountCents, dueDate }) =>
      t('deposit.installment', {
        amount: formatCurrency(amountCents, currency),
        date: formatCalendarDate(dueDate, 'short'),
      }),
    ),
  )
}

/** Returns a sentence for each waitlisted or planned item, which the total leaves out. */
export function describeUnpaidItems({ registrations }: CheckoutState): string[] {
  return registrations.flatMap((registration) => {
    const { status, plan, participants, branch } = registration
    const item = getItemName(registration)
    if (plan?.opensAt)
      return t('review.planned', { item, time: formatDeadline(plan.opensAt, branch.timezone) })
    if (status !== 'waitlisted') return []
    const names = formatList(participants.map(({ firstName }) => firstName))
    return t('review.waitlisted', { item, names, count: participants.length })
  })
}

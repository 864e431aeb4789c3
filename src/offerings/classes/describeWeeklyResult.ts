import type { WeeklyBookingResponse } from '../../api/generated'
import { formatIsoWeekdayName, formatList } from '../../formatting'
import { i18n } from '../../i18n'

const t = i18n.getFixedT(null, 'classes')

/** Says that the weekly bookings have started, and for whom the date `classId` is booked. */
export function describeWeeklyResult(
  weeklyBookings: WeeklyBookingResponse[],
  classId: string,
): string {
  // The response omits a weekly booking whose last date has started.
  if (weeklyBookings.length === 0) return t('weekly.noDatesLeft')
  const [{ title, weekday }] = weeklyBookings
  const started = t('weekly.started', { weekday: formatIsoWeekdayName(weekday) })
  const bookedNames = weeklyBookings
    .filter((item) =>
      item.dates.some((date) => date.classId === classId && date.status === 'booked'),
    )
    .map(({ person }) => person.firstName)
  if (bookedNames.length === 0) return started
  const names = formatList(bookedNames)
  return `${t('booking.booked', { count: bookedNames.length, names, title })} ${started}`
}

import { addDays, formatDate, getCalendarDate, getWeekStart, type Instant } from '../../formatting'
import { i18n } from '../../i18n'

/** "Today", "Tomorrow", "This week", "Next week" or, after that, the month. */
export function getSectionTitle(startsAt: Instant, timeZone: string, now: Instant): string {
  const date = getCalendarDate(startsAt, timeZone)
  const today = getCalendarDate(now, timeZone)
  const weekStart = getWeekStart(today)
  if (date <= today) return i18n.t('dates.today')
  if (date === addDays(today, 1)) return i18n.t('dates.tomorrow')
  if (date < addDays(weekStart, 7)) return i18n.t('thisWeek', { ns: 'schedule' })
  if (date < addDays(weekStart, 14)) return i18n.t('nextWeek', { ns: 'schedule' })
  return formatDate(startsAt, timeZone, 'month')
}

import type { WeeklyPeriodResponse } from '../api/generated'
import { addDays, formatCalendarDate, formatClockTime } from '../formatting'
import { i18n } from '../i18n'

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const ANY_SUNDAY = '2024-01-07'

export type HoursRow = { days: string; hours: string }

/** Returns one row for each run of days with the same hours, from Monday to Sunday. */
export function listHoursRows(periods: WeeklyPeriodResponse[]): HoursRow[] {
  const runs: { firstDay: string; lastDay: string; hours: string }[] = []
  for (const weekday of WEEKDAYS) {
    const day = formatCalendarDate(addDays(ANY_SUNDAY, weekday), 'weekday')
    const ranges = periods.filter((period) => period.weekday === weekday).map(formatRange)
    const hours = ranges.join('\n') || i18n.t('branch:hours.closed')
    const lastRun = runs.at(-1)
    if (lastRun?.hours === hours) lastRun.lastDay = day
    else runs.push({ firstDay: day, lastDay: day, hours })
  }
  return runs.map(({ firstDay, lastDay, hours }) => ({
    days: firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`,
    hours,
  }))
}

function formatRange({ opensAt, closesAt }: WeeklyPeriodResponse): string {
  if (opensAt === '00:00' && closesAt === '00:00') return i18n.t('branch:heading.openAllDay')
  return `${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`
}

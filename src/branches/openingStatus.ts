import type { BranchHours, PeriodResponse } from '../api/generated'
import { addDays, formatDate, formatTime, getCalendarDate } from '../formatting'
import { i18n } from '../i18n'

const DAY_MS = 24 * 60 * 60_000

export type OpeningStatus = {
  key: 'openUntil' | 'openAllDay' | 'opensToday' | 'opensTomorrow' | 'opensLater' | 'closed'
  time?: string
  date?: string
}

export type ClosedPeriod = PeriodResponse & { reason: string }

export function containsTime({ startsAt, endsAt }: PeriodResponse, time: number): boolean {
  return Date.parse(startsAt) <= time && time < Date.parse(endsAt)
}

/** Returns the period that contains `now`, or else the next one. */
export function findOpenPeriod(hours: BranchHours, now: number): PeriodResponse | undefined {
  return hours.openPeriods.find(({ endsAt }) => Date.parse(endsAt) > now)
}

/** Returns the branch's closures and closed holidays that have not ended, in order of start. */
export function listClosedPeriods(
  { closures, holidays }: BranchHours,
  now: number,
): ClosedPeriod[] {
  return [...closures, ...holidays.map(({ name, ...period }) => ({ ...period, reason: name }))]
    .filter(({ endsAt }) => Date.parse(endsAt) > now)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))
}

/** Returns null when `hours` cannot tell: they are free text, or were stored too long ago. */
export function getOpeningStatus(hours: BranchHours, now: number): OpeningStatus | null {
  const { timezone, weeklyHours } = hours.branch
  if (now >= Date.parse(hours.knownUntil)) return null
  if (weeklyHours.length === 0) {
    const isClosed = listClosedPeriods(hours, now).some((period) => containsTime(period, now))
    return isClosed ? { key: 'closed' } : null
  }
  const period = findOpenPeriod(hours, now)
  if (!period) return { key: 'closed' }
  if (containsTime(period, now)) {
    return Date.parse(period.endsAt) - now >= DAY_MS
      ? { key: 'openAllDay' }
      : { key: 'openUntil', time: formatTime(period.endsAt, timezone) }
  }
  const time = formatTime(period.startsAt, timezone)
  const today = getCalendarDate(now, timezone)
  const openingDate = getCalendarDate(period.startsAt, timezone)
  if (openingDate === today) return { key: 'opensToday', time }
  if (openingDate === addDays(today, 1)) return { key: 'opensTomorrow', time }
  return { key: 'opensLater', time, date: formatDate(period.startsAt, timezone, 'weekdayShort') }
}

/** "Open until 8:00 PM". */
export function formatStatusHeading({ key, time, date }: OpeningStatus): string {
  return i18n.t(`branch:heading.${key}`, { time, date })
}

/** "Riverside is open until 8:00 PM". */
export function formatStatusSentence({ key, time, date }: OpeningStatus, branch: string): string {
  return i18n.t(`branch:sentence.${key}`, { branch, time, date })
}

import moment from 'moment'

import type { Availability, BranchSummary, MeetingPattern } from '../api/generated'
import {
  CALENDAR_DATE_FORMAT,
  formatCalendarDate,
  formatClockTime,
  formatClockTimeRange,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTime,
  joinDetails,
} from '../formatting'
import { i18n } from '../i18n'
import type { Offering } from './Offering'

type OfferingAvailability = {
  kind: Offering['kind'] | 'class'
  availability: Availability
  registrationOpensAt: string | null
  branch: BranchSummary
}

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const

const t = i18n.getFixedT(null, 'offerings')

/** "Mon" for the ISO number 1. */
export function formatWeekday(weekday: number): string {
  return formatCalendarDate(
    moment.utc().isoWeekday(weekday).format(CALENDAR_DATE_FORMAT),
    'weekday',
  )
}

/** "Saturdays", "Mon, Wed" or "Mon–Fri". `weekdays` holds ascending ISO numbers. */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === 1) return t(`weekly.${WEEKDAY_KEYS[weekdays[0] - 1]}`)
  const names = weekdays.map(formatWeekday)
  const isRange = weekdays.length > 2 && weekdays.every((day, index) => day === weekdays[0] + index)
  return isRange ? `${names[0]}–${names[names.length - 1]}` : names.join(', ')
}

/** "Mon, Wed · 5:30 – 6:15 PM", or "Fridays · 5:00 PM – 3:00 PM · 2 nights". */
export function formatMeetingPattern(pattern: MeetingPattern): string {
  const { weekdays, startTime, endTime, endDayOffset } = pattern
  const nightCount = endTime === '00:00' ? endDayOffset - 1 : endDayOffset
  if (nightCount === 0) {
    return joinDetails(formatWeekdays(weekdays), formatClockTimeRange(startTime, endTime))
  }
  return joinDetails(
    formatWeekdays(weekdays),
    `${formatClockTime(startTime)} – ${formatClockTime(endTime)}`,
    t('nightCount', { count: nightCount }),
  )
}

/** "Feb 1 – Feb 24 · Mon, Wed 5:30 PM", or "Fri, Jan 15 · 6:30 PM" for a single meeting. */
export function formatSchedule(offering: Offering): string {
  const { startsAt, endsAt, meetingCount, meetingPatterns, branch } = offering
  if (meetingCount === 1) return formatDateTime(startsAt, branch.timezone)
  return joinDetails(
    formatDateRange(startsAt, endsAt, branch.timezone),
    formatWeeklyTimes(meetingPatterns),
  )
}

/** "Mon, Wed 5:30 PM · Saturdays 9:00 AM". */
export function formatWeeklyTimes(patterns: MeetingPattern[]): string {
  return joinDetails(
    ...patterns.map(
      ({ weekdays, startTime }) => `${formatWeekdays(weekdays)} ${formatClockTime(startTime)}`,
    ),
  )
}

/** "12:41". A negative `remainingMs` gives "0:00". */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / 1000))
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** Returns the reason that `offering` is closed for registration, or undefined if it is open. */
export function getClosedReason(offering: OfferingAvailability): string | undefined {
  const { kind, availability, registrationOpensAt, branch } = offering
  if (availability === 'offering_cancelled') return t(`${kind}.cancelled`)
  if (availability === 'already_ended') return t('event.ended')
  if (availability === 'already_started') return t(`${kind}.started`)
  if (availability === 'feature_unavailable') return t('notBookable')
  if (availability === 'registration_not_open' && registrationOpensAt) {
    return t(`${kind}.opens`, {
      date: formatDate(registrationOpensAt, branch.timezone),
      time: formatTime(registrationOpensAt, branch.timezone),
    })
  }
  return undefined
}

export function describeCancelDeadline({
  cancelDeadline,
  priceCents,
  branch,
}: Pick<Offering, 'cancelDeadline' | 'priceCents' | 'branch'>): string {
  if (Date.parse(cancelDeadline) <= Date.now()) return t('cancellation.passed')
  return t(priceCents > 0 ? 'cancellation.refund' : 'cancellation.free', {
    date: formatDate(cancelDeadline, branch.timezone),
    time: formatTime(cancelDeadline, branch.timezone),
  })
}

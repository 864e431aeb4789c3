// This build holds zone rules for five years either side of the package's release, at 6% of the
// full build's size. `npm run build:bundles` fails when they are about to run out.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range'
import { i18n } from '../i18n'

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number

/** A date without a time or zone, as `YYYY-MM-DD`. */
export type CalendarDate = string

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD'
export const CLOCK_TIME_FORMAT = 'HH:mm'

const TIME_PATTERN = 'h:mm A'

const DATE_PATTERNS = {
  short: { en: 'MMM D', es: 'D MMM' },
  medium: { en: 'MMM D, YYYY', es: 'D MMM YYYY' },
  weekdayShort: { en: 'ddd, MMM D', es: 'ddd D MMM' },
  weekdayLong: { en: 'dddd, MMM D', es: 'dddd D MMM' },
  full: { en: 'dddd, MMMM D, YYYY', es: 'dddd, D [de] MMMM [de] YYYY' },
  month: { en: 'MMMM YYYY', es: 'MMMM [de] YYYY' },
  monthShort: { en: 'MMM', es: 'MMM' },
  year: { en: 'YYYY', es: 'YYYY' },
  weekday: { en: 'ddd', es: 'ddd' },
  weekdayNarrow: { en: 'dd', es: 'dd' },
  day: { en: 'D', es: 'D' },
}

type DateStyle = keyof typeof DATE_PATTERNS

/** Formats a date of birth, a due date or any other date that has no zone. */
export function formatCalendarDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  const pattern = DATE_PATTERNS[style][i18n.language === 'es' ? 'es' : 'en']
  // moment's Spanish names are lowercase and its abbreviations end with a period.
  const text = moment.utc(date).format(pattern).replace(/\./g, '')
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** "December" or "diciembre", for use inside a sentence. */
export function formatMonthName(date: CalendarDate): string {
  return moment.utc(date).format('MMMM')
}

/** "Tuesday" or "martes", for use inside a sentence. */
export function formatWeekdayName(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('dddd')
}

/** As formatWeekdayName, for an ISO weekday number: Monday is 1. */
export function formatIsoWeekdayName(isoWeekday: number): string {
  return moment().isoWeekday(isoWeekday).format('dddd')
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return moment.tz(instant, timeZone).format(CALENDAR_DATE_FORMAT)
}

export function getToday(timeZone: string): CalendarDate {
  return getCalendarDate(Date.now(), timeZone)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT)
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return moment.utc(date).startOf('isoWeek').format(CALENDAR_DATE_FORMAT)
}

/** Returns 0 for Sunday, up to 6 for Saturday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return moment.utc(date).day()
}

/** Like `getWeekStart`, for weeks that begin on the weekday of `firstDate`. */
export function getRollingWeekStart(date: CalendarDate, firstDate: CalendarDate): CalendarDate {
  return addDays(date, -((getWeekdayIndex(date) - getWeekdayIndex(firstDate) + 7) % 7))
}

/** Whether `instant` is today or on one of the next six days, which a weekday identifies. */
export function isWithinComingWeek(instant: Instant, timeZone: string): boolean {
  const today = getToday(timeZone)
  return getRollingWeekStart(getCalendarDate(instant, timeZone), today) === today
}

/** Returns the first day of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return moment.utc(date).startOf('month').add(monthOffset, 'months').format(CALENDAR_DATE_FORMAT)
}

/** Returns the wall-clock time in `timeZone` as `HH:mm`. */
export function getClockTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(CLOCK_TIME_FORMAT)
}

/** Returns the UTC timestamp of `clockTime` (`HH:mm`) on `date` in `timeZone`. */
export function combineDateAndTime(
  date: CalendarDate,
  clockTime: string,
  timeZone: string,
): string {
  return moment.tz(`${date}T${clockTime}`, timeZone).toISOString()
}

export function formatDate(instant: Instant, timeZone: string, style: DateStyle = 'short'): string {
  return formatCalendarDate(getCalendarDate(instant, timeZone), style)
}

/** "Jan 23 – Mar 13", or one date when both fall on the same day. */
export function formatDateRange(start: Instant, end: Instant, timeZone: string): string {
  if (getCalendarDate(start, timeZone) === getCalendarDate(end, timeZone)) {
    return formatDate(start, timeZone)
  }
  return `${formatDate(start, timeZone)} – ${formatDate(end, timeZone)}`
}

/** "Today", "Tomorrow", "Yesterday" or "Fri, Jan 15". */
export function formatRelativeDay(instant: Instant, timeZone: string): string {
  const today = getToday(timeZone)
  const relativeNames = {
    [addDays(today, -1)]: i18n.t('dates.yesterday'),
    [today]: i18n.t('dates.today'),
    [addDays(today, 1)]: i18n.t('dates.tomorrow'),
  }
  return (
    relativeNames[getCalendarDate(instant, timeZone)] ??
    formatDate(instant, timeZone, 'weekdayShort')
  )
}

/** "6:30 PM". */
export function formatTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format(TIME_PATTERN)
}

/** Formats `HH:mm` or `HH:mm:ss` as "6:30 PM". */
export function formatClockTime(clockTime: string): string {
  return moment.utc(clockTime, CLOCK_TIME_FORMAT).format(TIME_PATTERN)
}

/** "10:30 – 11:15 AM", "11:30 AM – 12:15 PM" or, overnight, "6:00 PM – Jan 16, 8:00 AM". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startTime = moment.tz(start, timeZone)
  if (moment(end).isAfter(startTime.clone().add(1, 'day').startOf('day'))) {
    return `${formatTime(start, timeZone)} – ${formatDeadline(end, timeZone)}`
  }
  const hasSameMeridiem = startTime.format('A') === moment.tz(end, timeZone).format('A')
  return `${startTime.format(hasSameMeridiem ? 'h:mm' : TIME_PATTERN)} – ${formatTime(end, timeZone)}`
}

/** "Mon, Jan 11" or "Jan 11 – Jan 13" for whole days, and otherwise with the times. */
export function formatPeriod(start: Instant, end: Instant, timeZone: string): string {
  const firstDay = formatDate(start, timeZone, 'weekdayShort')
  if ([start, end].some((instant) => getClockTime(instant, timeZone) !== '00:00')) {
    return `${firstDay}, ${formatTimeRange(start, end, timeZone)}`
  }
  const lastDay = moment.tz(end, timeZone).subtract(1, 'day')
  return lastDay.isSame(start) ? firstDay : formatDateRange(start, lastDay.valueOf(), timeZone)
}

/** Formats two `HH:mm` or `HH:mm:ss` values as "5:30 – 6:15 PM". */
export function formatClockTimeRange(startTime: string, endTime: string): string {
  const start = moment.utc(startTime, CLOCK_TIME_FORMAT).toISOString()
  const end = moment.utc(endTime, CLOCK_TIME_FORMAT).toISOString()
  return formatTimeRange(start, end, 'UTC')
}

/** "Fri, Jan 15 · 6:30 PM". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone, 'weekdayShort')} · ${formatTime(instant, timeZone)}`
}

/** "Jan 15, 6:30 PM", for use inside a sentence. */
export function formatDeadline(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`
}

/** "just now", "5 min ago", "2 h ago" or "3 days ago". */
export function formatTimeAgo(instant: Instant, now: Instant = Date.now()): string {
  const minutes = moment(now).diff(instant, 'minutes')
  const hours = Math.floor(minutes / 60)
  if (minutes < 1) {
    return i18n.t('dates.justNow')
  }
  if (hours < 1) {
    return i18n.t('dates.minutesAgo', { count: minutes })
  }
  if (hours < 24) {
    return i18n.t('dates.hoursAgo', { count: hours })
  }
  return i18n.t('dates.daysAgo', { count: Math.floor(hours / 24) })
}

/** The month's abbreviation, or its name where that also abbreviates a weekday: "mar" in Spanish. */
export function formatUnambiguousMonth(instant: Instant, timeZone: string): string {
  const localTime = moment.tz(instant, timeZone)
  const isAmbiguous = moment.weekdaysShort().includes(localTime.format('MMM'))
  return isAmbiguous ? localTime.format('MMMM') : formatDate(instant, timeZone, 'monthShort')
}

/** Precedes `timeText` with its weekday where a DateBadge shows the month instead. */
export function prefixDistantWeekday(timeText: string, instant: Instant, timeZone: string): string {
  if (isWithinComingWeek(instant, timeZone)) return timeText
  return `${formatDate(instant, timeZone, 'weekday')} ${timeText}`
}

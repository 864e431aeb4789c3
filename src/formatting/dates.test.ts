import { i18n } from '../i18n'
import {
  combineDateAndTime,
  formatCalendarDate,
  formatClockTime,
  formatDate,
  formatDateRange,
  formatRelativeDay,
  formatTime,
  formatTimeAgo,
  formatPeriod,
  formatTimeRange,
  formatUnambiguousMonth,
  getRollingWeekStart,
  getWeekStart,
} from './dates'

const CHICAGO = 'America/Chicago'

afterEach(() => jest.useRealTimers())

test.each([
  [CHICAGO, 'Jan 12'],
  ['Pacific/Auckland', 'Jan 13'],
])('an instant falls on the date that it has in %s', (timeZone, expected) => {
  expect(formatDate('2027-01-13T02:00:00Z', timeZone)).toBe(expected)
})

test.each(['2027-03-13T15:00:00Z', '2027-03-14T14:00:00Z'])(
  '%s is 9:00 AM across the daylight saving change',
  (instant) => {
    expect(formatTime(instant, CHICAGO)).toBe('9:00 AM')
  },
)

test.each([
  ['2027-01-12T17:15:00Z', '10:30 – 11:15 AM'],
  ['2027-01-12T18:15:00Z', '10:30 AM – 12:15 PM'],
])('a time range that ends at %s reads %s', (end, expected) => {
  expect(formatTimeRange('2027-01-12T16:30:00Z', end, CHICAGO)).toBe(expected)
})

test('a date range within one local day shows one date', () => {
  expect(formatDateRange('2027-01-12T16:00:00Z', '2027-01-13T02:00:00Z', CHICAGO)).toBe('Jan 12')
})

test.each([
  ['en', 'Mar 4, 2017'],
  ['es', '4 mar 2017'],
])('a date of birth in %s reads %s', async (language, expected) => {
  await i18n.changeLanguage(language)

  expect(formatCalendarDate('2017-03-04')).toBe(expected)
})

test('a clock time with seconds is shown without them', () => {
  expect(formatClockTime('18:30:00')).toBe('6:30 PM')
})

test('a date and a clock time combine in the given zone', () => {
  expect(combineDateAndTime('2027-07-01', '09:00', CHICAGO)).toBe('2027-07-01T14:00:00.000Z')
})

test('Sunday belongs to the week of the previous Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11')
})

test('tomorrow is relative to the local date, not the UTC date', () => {
  jest.useFakeTimers({ now: new Date('2027-01-13T02:00:00Z') })

  expect(formatRelativeDay('2027-01-13T16:00:00Z', CHICAGO)).toBe('Tomorrow')
})

test.each([
  ['2027-01-12T12:00:30Z', 'just now'],
  ['2027-01-12T11:01:00Z', '59 min ago'],
  ['2027-01-12T10:00:00Z', '2 h ago'],
  ['2027-01-11T12:00:00Z', '1 day ago'],
])('at noon, %s is "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, '2027-01-12T12:00:00Z')).toBe(expected)
})

test.each([
  ['2027-01-11T06:00:00Z', '2027-01-12T06:00:00Z', 'Mon, Jan 11'],
  ['2027-01-11T06:00:00Z', '2027-01-14T06:00:00Z', 'Jan 11 – Jan 13'],
  ['2027-01-12T00:00:00Z', '2027-01-12T06:00:00Z', 'Mon, Jan 11, 6:00 PM – 12:00 AM'],
  ['2027-01-12T00:00:00Z', '2027-01-12T14:00:00Z', 'Mon, Jan 11, 6:00 PM – Jan 12, 8:00 AM'],
])('the period from %s to %s reads "%s"', (start, end, expected) => {
  expect(formatPeriod(start, end, CHICAGO)).toBe(expected)
})

test.each([
  ['2027-01-09', '2027-01-09'],
  ['2027-01-15', '2027-01-09'],
  ['2027-01-16', '2027-01-16'],
  ['2027-01-01', '2026-12-26'],
])('in weeks that start on a Saturday, %s belongs to that of %s', (date, expected) => {
  expect(getRollingWeekStart(date, '2027-01-09')).toBe(expected)
})

test.each([
  ['en', '2027-03-13T18:00:00Z', 'Mar'],
  ['es', '2027-03-13T18:00:00Z', 'marzo'],
  ['es', '2027-04-13T18:00:00Z', 'Abr'],
])('in %s, the month of %s cannot be read as a weekday', async (language, instant, expected) => {
  await i18n.changeLanguage(language)

  expect(formatUnambiguousMonth(instant, 'UTC')).toBe(expected)
})

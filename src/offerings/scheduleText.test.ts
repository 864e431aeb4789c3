import { createEvent, createProgram } from '../testing/factories/offerings'
import { convertEventToOffering, convertProgramToOffering } from './Offering'
import {
  describeCancelDeadline,
  formatCountdown,
  formatSchedule,
  formatWeekdays,
} from './scheduleText'

test.each([
  [[7], 'Sundays'],
  [[1, 2], 'Mon, Tue'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
])('formats the weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected)
})

test.each([
  [761_000, '12:41'],
  [5_900, '0:05'],
  [-1, '0:00'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected)
})

test("a single meeting's schedule is its date and time in the branch's zone", () => {
  expect(formatSchedule(convertEventToOffering(createEvent()))).toBe('Sat, Jan 24 · 9:00 AM')
})

test.each([
  [{ priceCents: 4000 }, 'Cancel by Jan 17 at 9:00 AM for a full refund.'],
  [{ priceCents: 0 }, 'You can cancel until Jan 17 at 9:00 AM.'],
  [
    { cancelDeadline: '2020-01-01T00:00:00Z' },
    'The deadline to cancel has passed, so signing up is final.',
  ],
])('describes the cancellation deadline for %j', (overrides, expected) => {
  expect(describeCancelDeadline(convertProgramToOffering(createProgram(overrides)))).toBe(expected)
})

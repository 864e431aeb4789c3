import {
  createBranchHours,
  createPeriod,
  createWeekendHours,
  getLocalTime,
} from '../testing/factories/branches'
import { formatStatusSentence, getOpeningStatus } from './openingStatus'

function describeAt(hours: ReturnType<typeof createBranchHours>, clockTime: string, date?: string) {
  const status = getOpeningStatus(hours, Date.parse(getLocalTime(clockTime, date)))
  return status && formatStatusSentence(status, 'Riverside')
}

test.each([
  ['2027-01-14', '12:00', 'Riverside opens Sat, Jan 16 at 7:00 AM'],
  ['2027-01-16', '06:59', 'Riverside opens at 7:00 AM'],
  ['2027-01-16', '07:00', 'Riverside is open until 8:00 PM'],
  ['2027-01-16', '20:00', 'Riverside opens tomorrow at 7:00 AM'],
  ['2027-01-17', '20:00', 'Riverside is closed now'],
])('on %s at %s, "%s"', (date, clockTime, expected) => {
  expect(describeAt(createWeekendHours(), clockTime, date)).toBe(expected)
})

test.each([
  ['2027-01-17', 'Riverside is open until 1:00 AM'],
  ['2027-01-18', 'Riverside is open 24 hours'],
])('with a period that ends at 1 AM on %s, "%s"', (endDate, expected) => {
  const period = { startsAt: getLocalTime('07:00'), endsAt: getLocalTime('01:00', endDate) }

  expect(describeAt(createWeekendHours({ openPeriods: [period] }), '23:00')).toBe(expected)
})

test('free-text hours have no status', () => {
  expect(describeAt(createBranchHours(), '12:00')).toBeNull()
})

test('a closure closes a branch with free-text hours', () => {
  const closure = { ...createPeriod('00:00', '14:00'), id: 'closure-1', spaceId: null, reason: '' }

  expect(describeAt(createBranchHours({ closures: [closure] }), '12:00')).toBe(
    'Riverside is closed now',
  )
})

test('a holiday closes a branch with free-text hours', () => {
  const holidays = [{ ...createPeriod('00:00', '23:59'), name: 'Founders Day' }]

  expect(describeAt(createBranchHours({ holidays }), '12:00')).toBe('Riverside is closed now')
})

test('outdated stored hours have no status', () => {
  const hours = createWeekendHours({ knownUntil: getLocalTime('00:00', '2027-01-18') })

  expect(describeAt(hours, '12:00', '2027-01-18')).toBeNull()
})

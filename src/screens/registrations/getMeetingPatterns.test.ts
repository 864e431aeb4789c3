import { getMeetingPatterns } from './getMeetingPatterns'

function getPatterns(...periods: [string, string][]) {
  const meetings = periods.map(([startsAt, endsAt]) => ({ startsAt, endsAt }))
  return getMeetingPatterns(meetings, 'America/Chicago')
}

test("weekdays are the branch's, ascending from Monday", () => {
  const patterns = getPatterns(
    ['2027-01-11T01:00:00Z', '2027-01-11T02:00:00Z'],
    ['2027-01-12T01:00:00Z', '2027-01-12T02:00:00Z'],
  )

  expect(patterns).toMatchObject([{ weekdays: [1, 7] }])
})

test('a daylight saving change keeps one pattern', () => {
  const patterns = getPatterns(
    ['2027-03-13T15:00:00Z', '2027-03-13T16:00:00Z'],
    ['2027-03-20T14:00:00Z', '2027-03-20T15:00:00Z'],
  )

  expect(patterns).toEqual([
    { weekdays: [6], startTime: '09:00', endTime: '10:00', endDayOffset: 0 },
  ])
})

test('the most frequent time comes first', () => {
  const patterns = getPatterns(
    ['2027-01-09T15:00:00Z', '2027-01-09T16:00:00Z'],
    ['2027-01-16T17:00:00Z', '2027-01-16T18:00:00Z'],
    ['2027-01-23T17:00:00Z', '2027-01-23T18:00:00Z'],
  )

  expect(patterns.map(({ startTime }) => startTime)).toEqual(['11:00', '09:00'])
})

test('an overnight meeting counts the days to its end', () => {
  const patterns = getPatterns(['2027-01-15T23:00:00Z', '2027-01-17T21:00:00Z'])

  expect(patterns).toMatchObject([{ weekdays: [5], endDayOffset: 2 }])
})

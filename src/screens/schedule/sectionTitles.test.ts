import { getSectionTitle } from './sectionTitles'

const TUESDAY_MORNING = '2027-01-12T09:00:00-06:00'

test.each([
  ['2027-01-12T23:30:00-06:00', 'Today'],
  ['2027-01-13T00:00:00-06:00', 'Tomorrow'],
  ['2027-01-17T23:30:00-06:00', 'This week'],
  ['2027-01-18T00:00:00-06:00', 'Next week'],
  ['2027-01-25T00:00:00-06:00', 'January 2027'],
])('a meeting at %s is listed under "%s"', (startsAt, expectedTitle) => {
  expect(getSectionTitle(startsAt, 'America/Chicago', TUESDAY_MORNING)).toBe(expectedTitle)
})

test('on a Sunday, a meeting on Monday is listed under "Tomorrow"', () => {
  const title = getSectionTitle(
    '2027-01-18T09:00:00-06:00',
    'America/Chicago',
    '2027-01-17T09:00:00-06:00',
  )

  expect(title).toBe('Tomorrow')
})

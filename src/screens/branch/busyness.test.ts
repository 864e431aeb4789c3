import { createPeriod } from '../../testing/factories/branches'
import { listBusyHours } from './busyness'

const BUSYNESS = Array.from({ length: 24 }, () => 50)

test.each([
  ['includes a partly open hour', '2027-01-16', '05:30', '08:00', [5, 6, 7]],
  ['omits the hour that daylight saving skips', '2027-03-14', '00:00', '05:00', [0, 1, 3, 4]],
  ['lists a repeated hour once', '2027-11-07', '00:00', '03:00', [0, 1, 2]],
])('listBusyHours %s', (_behavior, date, start, end, expected) => {
  const hours = listBusyHours(BUSYNESS, date, createPeriod(start, end, date), 'America/Chicago')

  expect(hours.map(({ hour }) => hour)).toEqual(expected)
})

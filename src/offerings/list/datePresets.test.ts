import { getPresetRange } from './datePresets'

test.each([
  ['thisWeek', '2027-01-13', '2027-01-11', '2027-01-17'],
  ['thisWeekend', '2027-01-13', '2027-01-16', '2027-01-17'],
  ['thisWeekend', '2027-01-17', '2027-01-16', '2027-01-17'],
  ['thisMonth', '2027-01-13', '2027-01-01', '2027-01-31'],
  ['nextMonth', '2028-01-31', '2028-02-01', '2028-02-29'],
] as const)('%s on %s runs from %s to %s', (preset, today, dateFrom, dateTo) => {
  expect(getPresetRange(preset, today)).toEqual({ dateFrom, dateTo })
})

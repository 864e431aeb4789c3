import { WEEKEND_HOURS } from '../testing/factories/branches'
import { listHoursRows } from './weeklyHours'

test('groups consecutive days with the same hours', () => {
  expect(listHoursRows(WEEKEND_HOURS)).toEqual([
    { days: 'Mon – Fri', hours: 'Closed' },
    { days: 'Sat – Sun', hours: '7:00 AM – 8:00 PM' },
  ])
})

test('lists each period of a day with a break', () => {
  const [monday] = listHoursRows([
    { weekday: 1, opensAt: '06:00', closesAt: '12:00' },
    { weekday: 1, opensAt: '16:00', closesAt: '01:00' },
  ])

  expect(monday).toEqual({ days: 'Mon', hours: '6:00 AM – 12:00 PM\n4:00 PM – 1:00 AM' })
})

test('names a whole day', () => {
  const [monday] = listHoursRows([{ weekday: 1, opensAt: '00:00', closesAt: '00:00' }])

  expect(monday.hours).toBe('Open 24 hours')
})

import { addDays, getMonthStart, getWeekStart, type CalendarDate } from '../../formatting'

/** Both ends are inclusive. An empty string leaves that end open. */
export type DateRange = { dateFrom: CalendarDate; dateTo: CalendarDate }

export const DATE_PRESETS = ['any', 'thisWeek', 'thisWeekend', 'thisMonth', 'nextMonth'] as const

export function getPresetRange(
  preset: (typeof DATE_PRESETS)[number],
  today: CalendarDate,
): DateRange {
  const sunday = addDays(getWeekStart(today), 6)
  switch (preset) {
    case 'any':
      return { dateFrom: '', dateTo: '' }
    case 'thisWeek':
      return { dateFrom: getWeekStart(today), dateTo: sunday }
    case 'thisWeekend':
      return { dateFrom: addDays(sunday, -1), dateTo: sunday }
    case 'thisMonth':
      return { dateFrom: getMonthStart(today), dateTo: addDays(getMonthStart(today, 1), -1) }
    case 'nextMonth':
      return { dateFrom: getMonthStart(today, 1), dateTo: addDays(getMonthStart(today, 2), -1) }
  }
}

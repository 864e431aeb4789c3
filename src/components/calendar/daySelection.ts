import { createContext, useContext } from 'react'
import type { CalendarDate } from '../../formatting'

export type DaySelection = {
  selectedDate: CalendarDate
  onSelectDate: (date: CalendarDate) => void
  /** Today at the branch. */
  minDate: CalendarDate
  maxDate?: CalendarDate
  /** Days that get a dot, and what the dot means for screen readers. */
  marks?: { dates: readonly CalendarDate[]; label: string }
}

// react-native-calendars memoizes its day cells, so they read the selection from a context.
export const DaySelectionContext = createContext<DaySelection | null>(null)

export function useDaySelection(): DaySelection {
  const selection = useContext(DaySelectionContext)
  if (selection === null) {
    throw new Error('useDaySelection requires a DaySelectionContext provider')
  }
  return selection
}

export function clampDate(date: CalendarDate, { minDate, maxDate }: DaySelection): CalendarDate {
  if (date < minDate) {
    return minDate
  }
  return maxDate !== undefined && date > maxDate ? maxDate : date
}

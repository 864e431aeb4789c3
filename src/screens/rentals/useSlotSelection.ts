import { useState } from 'react'

import {
  useListSpaceAvailabilityQuery,
  type RentalDay,
  type RentalSlot,
  type SpaceDetail,
} from '../../api/generated'
import { useNow } from '../../components'
import {
  getCalendarDate,
  getMonthStart,
  getRollingWeekStart,
  type CalendarDate,
} from '../../formatting'
import {
  convertToRentalTime,
  findSelectedSlots,
  formatSlotRange,
  toggleSlot,
  type RentalTime,
} from './rentalTime'

/** Six weeks, which cover every week that touches a month. */
const MONTH_DAY_COUNT = 42

export type SlotSelection = ReturnType<typeof useSlotSelection>

export function useMonthAvailability(
  spaceId: string,
  date: CalendarDate,
  today: CalendarDate,
  sectionCount?: number,
) {
  return useListSpaceAvailabilityQuery({
    id: spaceId,
    dateFrom: getRollingWeekStart(getMonthStart(date), today),
    dayCount: MONTH_DAY_COUNT,
    sectionCount,
  })
}

function listFreeDates(days: RentalDay[] = []): CalendarDate[] {
  return days.filter(({ slots }) => slots.some(({ isFree }) => isFree)).map(({ date }) => date)
}

/** The state behind SlotPicker. `time` becomes null when one of its slots is no longer free. */
export function useSlotSelection(
  space: SpaceDetail,
  initialTime: RentalTime | null = null,
  initialDate?: CalendarDate,
) {
  const { timezone } = space.branch
  const now = useNow(60_000)
  const today = getCalendarDate(now, timezone)
  const [requestedDate, setRequestedDate] = useState(
    initialDate ?? getCalendarDate(initialTime?.startsAt ?? now, timezone),
  )
  const [visibleMonth, setVisibleMonth] = useState(requestedDate)
  const [requestedTime, setRequestedTime] = useState(initialTime)
  const [sectionCount, setSectionCount] = useState(initialTime?.sectionCount ?? undefined)

  // The screen can stay mounted past midnight.
  const date = requestedDate < today ? today : requestedDate
  const selectedMonthQuery = useMonthAvailability(space.id, date, today, sectionCount)
  const visibleMonthQuery = useMonthAvailability(space.id, visibleMonth, today, sectionCount)
  const day = selectedMonthQuery.currentData?.find((item) => item.date === date)
  const selectedSlots = findSelectedSlots(day?.slots ?? [], requestedTime)
  const time = convertToRentalTime(selectedSlots)

  function selectDate(nextDate: CalendarDate) {
    setRequestedDate(nextDate)
    setVisibleMonth(nextDate)
  }

  function pressSlot(slot: RentalSlot) {
    setRequestedTime(convertToRentalTime(toggleSlot(day?.slots ?? [], selectedSlots, slot)))
  }

  return {
    today,
    date,
    dayQuery: { ...selectedMonthQuery, currentData: day },
    freeDates: listFreeDates(visibleMonthQuery.currentData),
    nextFreeDate: listFreeDates(selectedMonthQuery.currentData).find((item) => item > date),
    selectedSlots,
    time: time && { ...time, sectionCount },
    sectionCount,
    setSectionCount,
    timeLabel: formatSlotRange(selectedSlots, timezone),
    selectDate,
    setVisibleMonth,
    pressSlot,
  }
}

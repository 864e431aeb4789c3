import type { PeriodResponse } from '../../api/generated'
import { combineDateAndTime, type CalendarDate } from '../../formatting'
import { HOUR_MS } from './timeline'

const MIN_MODERATE_PERCENT = 40
const MIN_BUSY_PERCENT = 70

export type BusyHour = { hour: number; startTime: number; percent: number }

/** Returns the hours of `date` that overlap `window`. `busyness` is indexed by local hour. */
export function listBusyHours(
  busyness: number[],
  date: CalendarDate,
  window: PeriodResponse,
  timeZone: string,
): BusyHour[] {
  return (
    busyness
      .map((percent, hour) => {
        const clockTime = `${String(hour).padStart(2, '0')}:00`
        return {
          hour,
          percent,
          startTime: Date.parse(combineDateAndTime(date, clockTime, timeZone)),
        }
      })
      // The hour that daylight saving skips has the start time of the next one.
      .filter(({ startTime }, index, hours) => startTime !== hours.at(index + 1)?.startTime)
      .filter(
        ({ startTime }) =>
          startTime + HOUR_MS > Date.parse(window.startsAt) &&
          startTime < Date.parse(window.endsAt),
      )
  )
}

export function getBusynessLevel(percent: number): 'quiet' | 'moderate' | 'busy' {
  if (percent >= MIN_BUSY_PERCENT) return 'busy'
  return percent >= MIN_MODERATE_PERCENT ? 'moderate' : 'quiet'
}

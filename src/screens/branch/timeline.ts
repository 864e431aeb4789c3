import type { PeriodResponse } from '../../api/generated'
import { formatTime, type Instant } from '../../formatting'

export const HOUR_MS = 60 * 60_000

export function getDuration({ startsAt, endsAt }: PeriodResponse): number {
  return Date.parse(endsAt) - Date.parse(startsAt)
}

/** Returns 0 at the start of `window` and 1 at its end. It counts elapsed time, not clock time. */
export function getFraction(window: PeriodResponse, time: number): number {
  return (time - Date.parse(window.startsAt)) / getDuration(window)
}

/** "7 AM" or "5:30 AM". */
export function formatShortTime(instant: Instant, timeZone: string): string {
  return formatTime(instant, timeZone).replace(':00', '')
}

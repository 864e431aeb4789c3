import { useEffect } from 'react'

import type { ClassSession } from '../../api/generated'

/** Allows for a device clock that is slightly ahead of the server's. */
const CLOCK_SKEW_MS = 1000

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1

/** Refetches when booking opens, cancellation closes or a class starts, which changes its actions. */
export function useRefetchAtDeadlines(classSessions: ClassSession[], refetch: () => unknown): void {
  const refetchTimes = classSessions
    .flatMap(({ registrationOpensAt, cancelDeadline, startsAt }) => [
      registrationOpensAt,
      cancelDeadline,
      startsAt,
    ])
    .filter((deadline) => deadline !== null)
    .map((deadline) => Date.parse(deadline) + CLOCK_SKEW_MS)
  const nextRefetchTime = Math.min(...refetchTimes.filter((time) => time > Date.now()))

  useEffect(() => {
    const delayMs = nextRefetchTime - Date.now()
    if (delayMs > MAX_TIMEOUT_MS) return
    const timer = setTimeout(refetch, delayMs)
    return () => clearTimeout(timer)
  }, [nextRefetchTime, refetch])
}

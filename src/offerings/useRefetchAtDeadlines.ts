import { useEffect } from 'react'

import type { Program } from '../api/generated'

type Deadlines = Pick<
  Program,
  'availability' | 'registrationOpensAt' | 'cancelDeadline' | 'startsAt'
>

/** Allows for a device clock that is slightly ahead of the server's. */
const CLOCK_SKEW_MS = 1000

const OPENING_POLL_INTERVAL_MS = 3000

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1

/** Refetches when registration opens, cancellation closes or an offering starts. */
export function useRefetchAtDeadlines(offerings: Deadlines[], refetch: () => unknown): void {
  const refetchTimes = offerings
    .flatMap(({ registrationOpensAt, cancelDeadline, startsAt }) => [
      registrationOpensAt,
      cancelDeadline,
      startsAt,
    ])
    .filter((deadline) => deadline !== null)
    .map((deadline) => Date.parse(deadline) + CLOCK_SKEW_MS)
  const nextRefetchTime = Math.min(...refetchTimes.filter((time) => time > Date.now()))
  const hasOverdueOpening = offerings.some(isOpeningOverdue)

  useEffect(() => {
    const delayMs = nextRefetchTime - Date.now()
    if (delayMs > MAX_TIMEOUT_MS) return
    const timer = setTimeout(refetch, delayMs)
    return () => clearTimeout(timer)
  }, [nextRefetchTime, refetch])

  // The refetch at the opening time can fail, or be early by the server's clock.
  useEffect(() => {
    if (!hasOverdueOpening) return
    const timer = setInterval(refetch, OPENING_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [hasOverdueOpening, refetch])
}

function isOpeningOverdue({ availability, registrationOpensAt }: Deadlines): boolean {
  return (
    availability === 'registration_not_open' &&
    registrationOpensAt !== null &&
    Date.parse(registrationOpensAt) <= Date.now()
  )
}

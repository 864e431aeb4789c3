import { useRef } from 'react'

/** A code that the camera has not reported for this long has left its view. */
export const OUT_OF_VIEW_TIMEOUT_MS = 2000

/**
 * The camera reports a code repeatedly while it is in view. The returned handler calls `onScan`
 * once for each time that a code comes into view, and for one code at a time.
 */
export function useDistinctScans(onScan: (code: string) => Promise<void>) {
  const lastSeenTimesRef = useRef(new Map<string, number>())
  const isPendingRef = useRef(false)

  return async (code: string) => {
    const now = Date.now()
    const lastSeenAt = lastSeenTimesRef.current.get(code) ?? -Infinity
    const isRepeat = now - lastSeenAt < OUT_OF_VIEW_TIMEOUT_MS
    // A new code is not recorded while another is pending, so that its next report is handled.
    if (isPendingRef.current && !isRepeat) return
    lastSeenTimesRef.current.set(code, now)
    if (isRepeat) return

    isPendingRef.current = true
    await onScan(code)
    isPendingRef.current = false
  }
}

import type { ScanResponse } from './generated'

export type ScanResult = ReturnType<typeof getScanResult>

/** Returns the response's outcome, with `member_card` split by the result of its check-in. */
export function getScanResult({ outcome, checkIn }: ScanResponse) {
  if (outcome !== 'member_card') return outcome
  if (!checkIn?.visitedAt) return 'denied'
  const hasAlert = checkIn.hasOverdueBalance || checkIn.unsignedFormTitles.length > 0
  return hasAlert ? 'checked_in_with_alert' : 'checked_in'
}

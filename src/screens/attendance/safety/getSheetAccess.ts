import type { SessionResponse } from '../../../api/generated'

type SheetAccess = 'open' | 'unassigned' | 'early' | 'expired'

export function getSheetAccess({ safetySheetWindow }: SessionResponse, now: number): SheetAccess {
  if (!safetySheetWindow) return 'unassigned'
  if (now < Date.parse(safetySheetWindow.opensAt)) return 'early'
  return now < Date.parse(safetySheetWindow.closesAt) ? 'open' : 'expired'
}

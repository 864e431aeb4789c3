import type { SessionResponse } from '../../../api/generated'
import { useNow } from '../../../components'
import { hasEnded } from '../../../redux/attendance/sessionPeriods'

export const PHASE_CHECK_INTERVAL_MS = 10_000

type SessionPhase = {
  /** Set while marks and pickups are not accepted. */
  lockReason?: 'notOpen' | 'closed'
  /** Whether the children who are still here should have been picked up. */
  isPickupDue: boolean
}

/** Uses the device's clock, because a phase can change while the app is offline. */
export function useSessionPhase(session: SessionResponse): SessionPhase {
  const now = useNow(PHASE_CHECK_INTERVAL_MS)
  if (now < Date.parse(session.opensAt)) return { lockReason: 'notOpen', isPickupDue: false }
  if (now > Date.parse(session.editDeadline)) return { lockReason: 'closed', isPickupDue: false }
  return { isPickupDue: hasEnded(session, now) }
}

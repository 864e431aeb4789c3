import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { useNow } from '../../../components'
import { usePersonsByPresence } from './usePersonsByPresence'
import { PHASE_CHECK_INTERVAL_MS, useSessionPhase } from './useSessionPhase'

/** Returns the children who are still here after the session and their aftercare have ended. */
export function useOverduePersons(session: SessionResponse): RosterPerson[] {
  const now = useNow(PHASE_CHECK_INTERVAL_MS)
  const { isPickupDue } = useSessionPhase(session)
  const presentPersons = usePersonsByPresence(session.id, 'here')
  if (!isPickupDue) return []
  return presentPersons.filter(
    ({ isMinor, aftercareEndsAt }) =>
      isMinor && (!aftercareEndsAt || now >= Date.parse(aftercareEndsAt)),
  )
}

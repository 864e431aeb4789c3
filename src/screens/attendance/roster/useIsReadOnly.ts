import type { SessionResponse } from '../../../api/generated'
import { useNow } from '../../../components'

const CHECK_INTERVAL_MS = 10_000

/** Uses the device's clock, because the deadline can pass while the app is offline. */
export function useIsReadOnly(session: SessionResponse | undefined): boolean {
  const now = useNow(CHECK_INTERVAL_MS)
  return session !== undefined && now > Date.parse(session.editDeadline)
}

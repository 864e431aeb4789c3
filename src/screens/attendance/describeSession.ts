import type { SessionResponse } from '../../api/generated'
import { formatRelativeDay, joinDetails } from '../../formatting'

/** "Day Camp · Today" */
export function describeSession({ title, startsAt, timezone }: SessionResponse): string {
  return joinDetails(title, formatRelativeDay(startsAt, timezone))
}

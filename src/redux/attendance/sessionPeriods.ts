import type { SessionResponse } from '../../api/generated'
import { addDays, getCalendarDate, getToday } from '../../formatting'

export const SESSION_PERIODS = ['today', 'upcoming', 'past'] as const

export type SessionPeriod = (typeof SESSION_PERIODS)[number]

/** Returns whether `session` starts `dayOffset` days from today, in its branch's time zone. */
export function isOnDay({ startsAt, timezone }: SessionResponse, dayOffset: number): boolean {
  return getCalendarDate(startsAt, timezone) === addDays(getToday(timezone), dayOffset)
}

/** Returns the assigned rosters of `period`, then the branch's, each with the nearest first. */
export function filterSessions(
  sessions: SessionResponse[],
  period: SessionPeriod,
): SessionResponse[] {
  const matches = sessions.filter((session) => session.hasRoster && getPeriod(session) === period)
  if (period === 'past') matches.reverse()
  // The response covers whole days of the branch's sessions only from yesterday to tomorrow.
  const isOnCoveredDay = (session: SessionResponse) =>
    period === 'today' || [-1, 1].some((dayOffset) => isOnDay(session, dayOffset))
  return [
    ...matches.filter(({ isAssigned }) => isAssigned),
    ...matches.filter((session) => !session.isAssigned && isOnCoveredDay(session)),
  ]
}

export function hasEnded({ cancelledAt, endsAt }: SessionResponse, now: number): boolean {
  return cancelledAt !== null || now >= Date.parse(endsAt)
}

export function getPeriod({ startsAt, endsAt, timezone }: SessionResponse): SessionPeriod {
  const today = getToday(timezone)
  if (getCalendarDate(startsAt, timezone) > today) return 'upcoming'
  return getCalendarDate(endsAt, timezone) < today ? 'past' : 'today'
}

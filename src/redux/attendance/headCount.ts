import type { RosterPerson, SessionResponse } from '../../api/generated'
import type { RootState } from '../store'
import { selectPersonAttendance } from './personAttendance'
import { selectRoster } from './selectors'

export const PRESENCES = ['here', 'pickedUp', 'absent', 'notArrived'] as const

export type Presence = (typeof PRESENCES)[number]

/** A reported absence counts as absent until the person is marked. */
function selectPresence(state: RootState, sessionId: string, person: RosterPerson): Presence {
  const { mark, pickedUpAt } = selectPersonAttendance(state, sessionId, person.id)
  if (pickedUpAt) return 'pickedUp'
  if (mark) return mark === 'absent' ? 'absent' : 'here'
  return person.absenceNote === null ? 'notArrived' : 'absent'
}

/** Compare the result with `shallowEqual`. */
export function selectPersonsByPresence(
  state: RootState,
  sessionId: string,
  presence: Presence,
): RosterPerson[] {
  const persons = selectRoster(state, sessionId)?.persons ?? []
  return persons.filter((person) => selectPresence(state, sessionId, person) === presence)
}

/** Compare the result with `shallowEqual`. */
export function selectHeadCount(state: RootState, sessionId: string): Record<Presence, number> {
  const headCount = { here: 0, pickedUp: 0, absent: 0, notArrived: 0 }
  for (const person of selectRoster(state, sessionId)?.persons ?? []) {
    headCount[selectPresence(state, sessionId, person)] += 1
  }
  return headCount
}

/** Includes the marks that were taken on this device since `session` was fetched. */
export function selectMarkedCount(state: RootState, session: SessionResponse): number {
  const persons = selectRoster(state, session.id)?.persons ?? []
  const markedPersons = persons.filter(
    ({ id }) => selectPersonAttendance(state, session.id, id).mark,
  )
  return Math.min(session.participantCount, Math.max(session.markedCount, markedPersons.length))
}

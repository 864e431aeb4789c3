import { createNextState } from '@reduxjs/toolkit'
import type { PersistedState } from 'redux-persist'

import { combineDateAndTime, getCalendarDate } from '../../formatting'

type StoredSession = { startsAt: string; timezone: string }
type StoredMark = { input: object; pickupAdultName?: string }
type StoredState = NonNullable<PersistedState> & {
  attendanceQueue?: { marks: StoredMark[]; rejections: { mark?: StoredMark }[] }
  rosters?: {
    sessionList?: { sessions: StoredSession[] }
    bySessionId: Record<string, { session: StoredSession; persons: { id: string }[] }>
    records: Record<string, Record<string, { pickup: object | null }>>
  }
}

/** Converts the rosters and the queue that were stored before attendance had a history. */
export function addAttendanceFields(state: StoredState | undefined): PersistedState {
  return createNextState(state, (draft) => {
    draft?.attendanceQueue?.marks.forEach(moveAdultName)
    draft?.attendanceQueue?.rejections.forEach(({ mark }) => mark && moveAdultName(mark))
    draft?.rosters?.sessionList?.sessions.forEach(addSessionFields)
    for (const roster of Object.values(draft?.rosters?.bySessionId ?? {})) {
      Object.assign(roster, { classSpots: null })
      addSessionFields(roster.session)
      roster.persons.forEach(addPersonFields)
    }
    for (const records of Object.values(draft?.rosters?.records ?? {})) {
      for (const record of Object.values(records)) {
        Object.assign(record, { revision: 0 })
        if (record.pickup) Object.assign(record.pickup, { id: '', isFlagged: false })
      }
    }
  })
}

function moveAdultName(mark: StoredMark): void {
  Object.assign(mark.input, { pickupAdultName: mark.pickupAdultName })
  delete mark.pickupAdultName
}

function addSessionFields(session: StoredSession): void {
  const { startsAt, timezone } = session
  const opensAt = combineDateAndTime(getCalendarDate(startsAt, timezone), '00:00', timezone)
  Object.assign(session, { opensAt, cancelledAt: null, canSendMessage: false })
}

/** Until the roster is fetched again, everyone can be picked up and nobody has a sibling. */
function addPersonFields(person: { id: string }): void {
  Object.assign(person, {
    householdId: person.id,
    isMinor: true,
    isEnrolled: true,
    extras: [],
    aftercareEndsAt: null,
    absenceNote: null,
  })
}

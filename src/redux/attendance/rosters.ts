import { createReducer } from '@reduxjs/toolkit'

import { isDenial } from '../../api/errors'
import {
  api,
  type AttendanceResponse,
  type RosterResponse,
  type SessionResponse,
} from '../../api/generated'
import { profileLoaded } from '../offline/offlineSlice'

export type StoredRoster = Omit<RosterResponse, 'attendance'> & { fetchedAt: number }

type RostersState = {
  sessionList?: { sessions: SessionResponse[]; fetchedAt: number }
  bySessionId: Partial<Record<string, StoredRoster>>
  /** By session id and person id. Kept apart, so that a synced mark leaves its roster unchanged. */
  records: Partial<Record<string, Partial<Record<string, AttendanceResponse>>>>
}

const initialState: RostersState = { bySessionId: {}, records: {} }

/** A link can open a roster that the session list does not include. */
const UNLISTED_RETENTION_MS = 60 * 60_000

const { getRoster, listSessions, submitRoster, syncMarks } = api.endpoints

/** The offline copies of the session list, the rosters and their synced attendance. */
export const rostersReducer = createReducer(initialState, (builder) =>
  builder
    .addMatcher(listSessions.matchFulfilled, (state, { meta, payload: sessions }) => {
      state.sessionList = { sessions, fetchedAt: meta.fulfilledTimeStamp }
      for (const [sessionId, roster] of Object.entries(state.bySessionId)) {
        const isListed = sessions.some(({ id }) => id === sessionId)
        const ageMs = meta.fulfilledTimeStamp - (roster?.fetchedAt ?? 0)
        if (!isListed && ageMs > UNLISTED_RETENTION_MS) removeRoster(state, sessionId)
      }
    })
    .addMatcher(listSessions.matchRejected, (state, { payload: error }) =>
      isDenial(error) ? initialState : state,
    )
    .addMatcher(getRoster.matchFulfilled, (state, { meta, payload }) => {
      const { attendance, ...roster } = payload
      // A submission is final, so a response without it is older than the stored copy.
      const storedSubmittedAt = state.bySessionId[payload.session.id]?.session.submittedAt
      const session = {
        ...payload.session,
        submittedAt: storedSubmittedAt ?? payload.session.submittedAt,
      }
      state.bySessionId[session.id] = { ...roster, session, fetchedAt: meta.fulfilledTimeStamp }
      mergeRecords(state, attendance)
    })
    .addMatcher(getRoster.matchRejected, (state, { meta, payload: error }) => {
      if (isDenial(error)) removeRoster(state, meta.arg.originalArgs.id)
    })
    .addMatcher(syncMarks.matchFulfilled, (state, { payload }) => {
      mergeRecords(state, payload.attendance)
    })
    .addMatcher(submitRoster.matchFulfilled, (state, { payload: session }) => {
      const roster = state.bySessionId[session.id]
      if (roster) roster.session = session
    })
    .addMatcher(profileLoaded.match, (state, { payload: me }) =>
      me.features.includes('attendance') ? state : initialState,
    ),
)

/** Keeps the newer record, because a roster response can arrive after a later sync response. */
function mergeRecords(state: RostersState, records: AttendanceResponse[]): void {
  for (const record of records) {
    const sessionRecords = (state.records[record.sessionId] ??= {})
    const storedRecord = sessionRecords[record.personId]
    if (!storedRecord || record.revision >= storedRecord.revision) {
      sessionRecords[record.personId] = record
    }
  }
}

function removeRoster(state: RostersState, sessionId: string): void {
  delete state.bySessionId[sessionId]
  delete state.records[sessionId]
}

import type { Mark, RosterPerson, SessionResponse } from '../../api/generated'
import type { RootState } from '../store'
import { getChangeTime } from './rosters'

/** A person's synced record with their queued changes applied. Compare it with `shallowEqual`. */
export type PersonAttendance = {
  mark?: Mark
  pickedUpAt?: string
  pickupAdultName?: string
  /** Unset while the pickup is queued. */
  releasedByName?: string
  isQueued: boolean
  /** In milliseconds, or 0 without a mark. */
  changedAt: number
}

/** Counts the marks, pickups, doses and submissions that signing out would discard. */
export function selectUnsyncedCount(state: RootState): number {
  const { marks, submissions } = state.encrypted.attendanceQueue
  return marks.length + submissions.length + state.encrypted.doseQueue.doses.length
}

export function selectRoster(state: RootState, sessionId: string) {
  return state.encrypted.rosters.bySessionId[sessionId]
}

export function selectSheetSet(state: RootState, sessionId: string) {
  return state.encrypted.safetySheets.find((sheetSet) => sheetSet.sessionId === sessionId)
}

export function selectSafetySheet(state: RootState, sessionId: string, personId: string) {
  return selectSheetSet(state, sessionId)?.sheets.find((sheet) => sheet.personId === personId)
}

export function selectQueuedMarks(state: RootState, sessionId: string) {
  return state.encrypted.attendanceQueue.marks.filter(({ input }) => input.sessionId === sessionId)
}

export function selectIsSubmissionQueued(state: RootState, sessionId: string): boolean {
  const { submissions } = state.encrypted.attendanceQueue
  return submissions.some((submission) => submission.sessionId === sessionId)
}

export function selectPersonAttendance(
  state: RootState,
  sessionId: string,
  personId: string,
): PersonAttendance {
  const record = state.encrypted.rosters.records[sessionId]?.[personId]
  const queuedMarks = selectQueuedMarks(state, sessionId).filter(
    ({ input }) => input.personId === personId,
  )
  const latestInput = queuedMarks.at(-1)?.input
  const queuedPickup = queuedMarks.find(({ input }) => input.pickupAdultId)
  const pickup = queuedPickup
    ? { adultName: queuedPickup.pickupAdultName, pickedUpAt: queuedPickup.input.takenAt }
    : record?.pickup
  const syncedChangeTime = record ? getChangeTime(record) : 0
  return {
    mark: latestInput?.mark ?? record?.mark ?? undefined,
    pickedUpAt: pickup?.pickedUpAt,
    pickupAdultName: pickup?.adultName,
    releasedByName: queuedPickup ? undefined : record?.pickup?.releasedByName,
    isQueued: latestInput !== undefined,
    changedAt: latestInput ? Date.parse(latestInput.takenAt) : syncedChangeTime,
  }
}

/** Compare the result with `shallowEqual`. */
export function selectUnmarkedPersons(state: RootState, sessionId: string): RosterPerson[] {
  const persons = selectRoster(state, sessionId)?.persons ?? []
  const records = state.encrypted.rosters.records[sessionId]
  const queuedIds = new Set(selectQueuedMarks(state, sessionId).map(({ input }) => input.personId))
  return persons.filter(({ id }) => !records?.[id] && !queuedIds.has(id))
}

/** Includes the marks that were taken on this device since `session` was fetched. */
export function selectMarkedCount(state: RootState, session: SessionResponse): number {
  const storedCount = selectRoster(state, session.id)?.persons.length ?? 0
  const localCount = storedCount - selectUnmarkedPersons(state, session.id).length
  return Math.min(session.participantCount, Math.max(session.markedCount, localCount))
}

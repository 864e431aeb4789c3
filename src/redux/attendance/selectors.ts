import type { RootState } from '../store'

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

import { combineReducers, createReducer, type UnknownAction } from '@reduxjs/toolkit'

import { pendingWritesSlice } from '../writes/pendingWrites'
import { doseQueueSlice } from './attendance/doseQueue'
import { attendanceQueueSlice } from './attendance/queue'
import { rostersReducer } from './attendance/rosters'
import { safetySheetsSlice } from './attendance/safetySheets'
import { incidentDraftSlice } from './incidentDraft'
import { profileLoaded } from './offline/offlineSlice'
import { participantDaysSlice } from './participantDays'
import { sessionEnded } from './session'

/** Every slice listed here is kept in encrypted storage. */
const combinedReducer = combineReducers({
  ownerId: createReducer<string | null>(null, (builder) =>
    builder.addCase(profileLoaded, (ownerId, action) => ownerId ?? action.payload.id),
  ),
  attendanceQueue: attendanceQueueSlice.reducer,
  doseQueue: doseQueueSlice.reducer,
  incidentDraft: incidentDraftSlice.reducer,
  participantDays: participantDaysSlice.reducer,
  pendingWrites: pendingWritesSlice.reducer,
  rosters: rostersReducer,
  safetySheets: safetySheetsSlice.reducer,
})

type EncryptedState = ReturnType<typeof combinedReducer>

/** Keeps the state through an expired session; erases it on sign-out or for another user. */
export function encryptedReducer(
  state: EncryptedState | undefined,
  action: UnknownAction,
): EncryptedState {
  const isSignOut = sessionEnded.match(action) && action.payload === 'signedOut'
  const isOtherUser = profileLoaded.match(action) && action.payload.id !== state?.ownerId
  return combinedReducer(isSignOut || isOtherUser ? undefined : state, action)
}

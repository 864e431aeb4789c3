import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'

import { isDenial } from '../../api/errors'
import {
  api,
  type DoseResponse,
  type SafetySheetResponse,
  type SafetySheetSetResponse,
} from '../../api/generated'
import { profileLoaded } from '../offline/offlineSlice'
import type { AppThunk } from '../store'

type StoredSheetSet = SafetySheetSetResponse & { sessionId: string; fetchedAt: number }

const initialState: StoredSheetSet[] = []

// The API cache must not hold a second copy after this slice has erased its own.
api.enhanceEndpoints({ endpoints: { getSafetySheets: { keepUnusedDataFor: 0 } } })

const { getRoster, getSafetySheets, listPickupAdults, listSessions, logDose } = api.endpoints

/** Keeps a session's sheets until they expire or the user loses the assignment or the role. */
export const safetySheetsSlice = createSlice({
  name: 'safetySheets',
  initialState,
  reducers: {
    expiryChecked: (sheetSets, { payload: now }: PayloadAction<number>) =>
      sheetSets.filter(({ expiresAt }) => Date.parse(expiresAt) > now),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(getSafetySheets.matchFulfilled, (sheetSets, { meta, payload }) => {
        const sessionId = meta.arg.originalArgs.id
        const storedSet = sheetSets.find((stored) => stored.sessionId === sessionId)
        const storedDoses = storedSet?.sheets.flatMap(({ doses }) => doses) ?? []
        // A download that began before a dose was logged must not remove it.
        const sheets = payload.sheets.map((sheet) => addMissingDoses(sheet, storedDoses))
        const sheetSet = { ...payload, sheets, sessionId, fetchedAt: meta.fulfilledTimeStamp }
        return [...excludeSession(sheetSets, sessionId), sheetSet]
      })
      .addMatcher(logDose.matchFulfilled, (sheetSets, { payload: dose }) => {
        for (const sheet of sheetSets.flatMap(({ sheets }) => sheets)) {
          if (sheet.personId !== dose.personId) continue
          sheet.doses = [dose, ...sheet.doses.filter(({ id }) => id !== dose.id)]
        }
      })
      .addMatcher(
        isAnyOf(getSafetySheets.matchRejected, getRoster.matchRejected),
        (sheetSets, { meta, payload: error }) =>
          isDenial(error) ? excludeSession(sheetSets, meta.arg.originalArgs.id) : sheetSets,
      )
      .addMatcher(listPickupAdults.matchFulfilled, (sheetSets, { payload: lists }) => {
        for (const sheet of sheetSets.flatMap(({ sheets }) => sheets)) {
          const list = lists.find(({ personId }) => personId === sheet.personId)
          if (list) sheet.pickupAdults = list.adults
        }
      })
      .addMatcher(listSessions.matchFulfilled, (sheetSets, { payload: sessions }) =>
        sheetSets.filter(({ sessionId }) =>
          sessions.some(({ id, isAssigned }) => id === sessionId && isAssigned),
        ),
      )
      .addMatcher(listSessions.matchRejected, (sheetSets, { payload: error }) =>
        isDenial(error) ? initialState : sheetSets,
      )
      .addMatcher(profileLoaded.match, (sheetSets, { payload: me }) =>
        me.features.includes('attendance') ? sheetSets : initialState,
      ),
})

export const { expiryChecked } = safetySheetsSlice.actions

/** Waits for a download in flight, which may predate the change, and then starts another. */
export function refreshSafetySheets(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.util.getRunningQueryThunk('getSafetySheets', { id }))
    dispatch(getSafetySheets.initiate({ id }, { forceRefetch: true, subscribe: false }))
  }
}

function addMissingDoses(
  sheet: SafetySheetResponse,
  storedDoses: DoseResponse[],
): SafetySheetResponse {
  const ownDoses = storedDoses.filter(({ personId }) => personId === sheet.personId)
  const dosesById = new Map([...ownDoses, ...sheet.doses].map((dose) => [dose.id, dose]))
  return { ...sheet, doses: [...dosesById.values()] }
}

function excludeSession(sheetSets: StoredSheetSet[], sessionId: string): StoredSheetSet[] {
  return sheetSets.filter((sheetSet) => sheetSet.sessionId !== sessionId)
}

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'

import { isDenial } from '../../api/errors'
import { api, type SafetySheetSetResponse } from '../../api/generated'

type StoredSheetSet = SafetySheetSetResponse & { sessionId: string; fetchedAt: number }

const initialState: StoredSheetSet[] = []

// The API cache must not hold a second copy after this slice has erased its own.
api.enhanceEndpoints({ endpoints: { getSafetySheets: { keepUnusedDataFor: 0 } } })

const { getMe, getRoster, getSafetySheets, listSessions } = api.endpoints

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
        const sheetSet = { ...payload, sessionId, fetchedAt: meta.fulfilledTimeStamp }
        return [...excludeSession(sheetSets, sessionId), sheetSet]
      })
      .addMatcher(
        isAnyOf(getSafetySheets.matchRejected, getRoster.matchRejected),
        (sheetSets, { meta, payload: error }) =>
          isDenial(error) ? excludeSession(sheetSets, meta.arg.originalArgs.id) : sheetSets,
      )
      .addMatcher(listSessions.matchFulfilled, (sheetSets, { payload: sessions }) =>
        sheetSets.filter(({ sessionId }) =>
          sessions.some(({ id, isAssigned }) => id === sessionId && isAssigned),
        ),
      )
      .addMatcher(listSessions.matchRejected, (sheetSets, { payload: error }) =>
        isDenial(error) ? initialState : sheetSets,
      )
      .addMatcher(getMe.matchFulfilled, (sheetSets, { payload: me }) =>
        me.features.includes('attendance') ? sheetSets : initialState,
      ),
})

export const { expiryChecked } = safetySheetsSlice.actions

function excludeSession(sheetSets: StoredSheetSet[], sessionId: string): StoredSheetSet[] {
  return sheetSets.filter((sheetSet) => sheetSet.sessionId !== sessionId)
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { IncidentType } from '../api/generated'
import type { CalendarDate } from '../formatting'
import type { PickedFile } from '../platform/PlatformServices'
import { getWriteResult } from '../writes/endpoints'
import { writeStarted } from '../writes/pendingWrites'

export type IncidentFormValues = {
  type: IncidentType | null
  sessionId: string | null
  occurredOn: CalendarDate
  /** `HH:mm` in the branch's time zone. */
  occurredAt: string
  location: string
  /** From the roster of `sessionId`. */
  personIds: string[]
  peopleInvolved: string
  description: string
  photos: PickedFile[]
}

type IncidentDraft = {
  values: IncidentFormValues
  /** Only in an unedited draft of storage version 1, which may have been sent under this key. */
  idempotencyKey?: string
}

export const incidentDraftSlice = createSlice({
  name: 'incidentDraft',
  initialState: null as IncidentDraft | null,
  reducers: {
    incidentDraftChanged: (_draft, { payload }: PayloadAction<IncidentFormValues>) => ({
      values: payload,
    }),
    incidentDraftCleared: () => null,
  },
  // The report's form may have been closed by the time that its outcome is known.
  extraReducers: (builder) =>
    builder
      .addCase(writeStarted, (draft, { payload: { key } }) => {
        if (draft?.idempotencyKey === key) delete draft.idempotencyKey
      })
      .addDefaultCase((draft, action) => (getWriteResult(action, 'createIncident') ? null : draft)),
})

export const { incidentDraftChanged, incidentDraftCleared } = incidentDraftSlice.actions

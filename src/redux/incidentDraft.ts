import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { v4 as createUuid } from 'uuid'

import type { IncidentType } from '../api/generated'
import type { CalendarDate } from '../formatting'
import type { PickedFile } from '../platform/PlatformServices'

export type IncidentFormValues = {
  type: IncidentType | null
  sessionId: string | null
  occurredOn: CalendarDate
  /** `HH:mm` in the branch's time zone. */
  occurredAt: string
  location: string
  peopleInvolved: string
  description: string
  photos: PickedFile[]
}

/**
 * `idempotencyKey` lasts as long as the draft, so a report that is sent again after a lost response
 * creates no second incident. The server applies any edits to the first one.
 */
type IncidentDraft = { values: IncidentFormValues; idempotencyKey: string }

export const incidentDraftSlice = createSlice({
  name: 'incidentDraft',
  initialState: null as IncidentDraft | null,
  reducers: {
    incidentDraftChanged: {
      prepare: (values: IncidentFormValues) => ({
        payload: { values, idempotencyKey: createUuid() },
      }),
      reducer: (draft, { payload }: PayloadAction<IncidentDraft>) => ({
        values: payload.values,
        idempotencyKey: draft?.idempotencyKey ?? payload.idempotencyKey,
      }),
    },
    incidentDraftCleared: () => null,
  },
})

export const { incidentDraftChanged, incidentDraftCleared } = incidentDraftSlice.actions

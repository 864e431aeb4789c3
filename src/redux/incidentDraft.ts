import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { v4 as createUuid } from 'uuid'

import type { IncidentType } from '../api/generated'
import type { CalendarDate } from '../formatting'
import type { PickedFile } from '../platform/PlatformServices'
import { sessionEnded } from './session'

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
 * Each edit replaces `idempotencyKey`. An unchanged report is therefore created once, even when it
 * is sent again after a restart, and an edited one is never answered with its earlier version.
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
      reducer: (_draft, action: PayloadAction<IncidentDraft>) => action.payload,
    },
    incidentDraftCleared: () => null,
  },
  extraReducers: (builder) =>
    // The end of a session deletes every picked file from the device.
    builder.addCase(sessionEnded, (draft) => {
      if (draft) draft.values.photos = []
    }),
})

export const { incidentDraftChanged, incidentDraftCleared } = incidentDraftSlice.actions

import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { ApiError } from '../api/errors'
import { api, type OutcomeResponse } from '../api/generated'
import { sessionEnded } from '../redux/session'
import type { RootState } from '../redux/store'
import { writeReported, writeStarted } from './pendingWrites'

export type Outcome = { status: 'applied'; result: unknown } | { status: 'failed'; error: ApiError }

/** `checking`: the request got no answer, and its key is being looked up. */
export type Progress = Outcome | { status: 'sending' | 'checking' }

type RequestEnd = { key: string; progress: Progress; endedAt: number }

type WriteProgressState = {
  /** A pending write without an entry was sent before a restart. */
  byKey: Record<string, Progress | undefined>
  /** The forms on screen, which report their own outcomes. */
  openFormIds: string[]
  /** When the latest request ended, in milliseconds since the epoch. */
  lastEndedAt: number
}

const RECENT_WRITE_MS = 3_000

const initialState: WriteProgressState = { byKey: {}, openFormIds: [], lastEndedAt: 0 }

/** Not stored, because a result can hold billing or health data. */
export const writeProgressSlice = createSlice({
  name: 'writeProgress',
  initialState,
  reducers: {
    requestEnded(state, { payload }: PayloadAction<RequestEnd>) {
      state.lastEndedAt = payload.endedAt
      if (payload.key in state.byKey) state.byKey[payload.key] = payload.progress
    },
    formOpened(state, { payload: formId }: PayloadAction<string>) {
      state.openFormIds.push(formId)
    },
    formClosed(state, { payload: formId }: PayloadAction<string>) {
      state.openFormIds.splice(state.openFormIds.indexOf(formId), 1)
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(writeStarted, (state, { payload: { key } }) => {
        state.byKey[key] = { status: 'sending' }
      })
      .addCase(writeReported, (state, { payload: key }) => {
        delete state.byKey[key]
      })
      .addCase(sessionEnded, (state) => {
        state.byKey = {}
      })
      .addMatcher(api.endpoints.lookUpOutcome.matchFulfilled, (state, { meta, payload }) => {
        state.byKey[meta.arg.originalArgs.key] = parseOutcome(payload)
      }),
})

export const { formClosed, formOpened, requestEnded } = writeProgressSlice.actions

/** Whether a write is in flight or has just ended, so that a notification of it can still arrive. */
export function selectHasRecentWrite({ writeProgress }: RootState): boolean {
  const isSending = Object.values(writeProgress.byKey).some((item) => item?.status === 'sending')
  return isSending || Math.abs(Date.now() - writeProgress.lastEndedAt) < RECENT_WRITE_MS
}

export function isOutcome(progress: Progress | undefined): progress is Outcome {
  return progress?.status === 'applied' || progress?.status === 'failed'
}

function parseOutcome({ status, result }: OutcomeResponse): Outcome {
  if (status === 'applied') return { status, result }
  const kind = status === 'not_applied' ? 'notApplied' : 'resultUnavailable'
  return { status: 'failed', error: { kind } }
}

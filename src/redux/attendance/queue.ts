import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'

import { isResponseError } from '../../api/errors'
import { api, type MarkInput } from '../../api/generated'

/** Includes the names, because a rejection can arrive after its roster has been erased. */
export type QueuedMark = {
  input: MarkInput
  sessionTitle: string
  personName: string
}

type QueuedSubmission = { sessionId: string; sessionTitle: string; submittedAt: string }

/** `mark` is unset for a rejected submission. */
type Rejection = { sessionTitle: string; message: string; mark?: QueuedMark }

type QueueState = {
  marks: QueuedMark[]
  submissions: QueuedSubmission[]
  rejections: Rejection[]
  /** Consecutive sync requests that failed although the device was online. */
  failureCount: number
}

const initialState: QueueState = { marks: [], submissions: [], rejections: [], failureCount: 0 }

/** A submission that is refused with any other status stays queued. */
const NON_RETRYABLE_STATUS_CODES = [404, 409, 422]

const { submitRoster, syncMarks } = api.endpoints

/** An entry leaves the queue only when the server has answered for it or a newer one replaces it. */
export const attendanceQueueSlice = createSlice({
  name: 'attendanceQueue',
  initialState,
  reducers: {
    marksQueued(state, { payload: marks }: PayloadAction<QueuedMark[]>) {
      const replacedKeys = new Set(marks.map(getMarkKey))
      state.marks = [...state.marks.filter((mark) => !replacedKeys.has(getMarkKey(mark))), ...marks]
    },
    submissionQueued(state, action: PayloadAction<QueuedSubmission>) {
      state.submissions.push(action.payload)
    },
    rejectionsDismissed(state) {
      state.rejections = []
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(syncMarks.matchFulfilled, (state, { meta, payload }) => {
        for (const { clientId, message } of payload.rejections) {
          const mark = state.marks.find(({ input }) => input.clientId === clientId)
          if (mark) state.rejections.push({ sessionTitle: mark.sessionTitle, message, mark })
        }
        const sentIds = new Set(meta.arg.originalArgs.markBatch.marks.map((mark) => mark.clientId))
        state.marks = state.marks.filter(({ input }) => !sentIds.has(input.clientId))
        state.failureCount = 0
      })
      .addMatcher(submitRoster.matchFulfilled, (state, { meta }) => {
        removeSubmission(state, meta.arg.originalArgs.id)
      })
      .addMatcher(isAnyOf(syncMarks.matchRejected, submitRoster.matchRejected), (state, action) => {
        state.failureCount = action.payload?.kind === 'offline' ? 0 : state.failureCount + 1
      })
      .addMatcher(submitRoster.matchRejected, (state, { meta, payload: error }) => {
        const { id } = meta.arg.originalArgs
        const submission = state.submissions.find(({ sessionId }) => sessionId === id)
        if (
          submission &&
          isResponseError(error) &&
          NON_RETRYABLE_STATUS_CODES.includes(error.status)
        ) {
          state.rejections.push({ sessionTitle: submission.sessionTitle, message: error.message })
          removeSubmission(state, id)
        }
      }),
})

export const { marksQueued, rejectionsDismissed, submissionQueued } = attendanceQueueSlice.actions

export function isPickup({ pickupAdultId, pickupAdultName }: MarkInput): boolean {
  return Boolean(pickupAdultId ?? pickupAdultName)
}

/** A mark replaces the person's queued mark. Nothing replaces a pickup or its undo. */
function getMarkKey({ input }: QueuedMark): string {
  return isPickup(input) || input.undoReason
    ? input.clientId
    : `${input.sessionId}/${input.personId}`
}

function removeSubmission(state: QueueState, sessionId: string): void {
  state.submissions = state.submissions.filter((submission) => submission.sessionId !== sessionId)
  state.failureCount = 0
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { isResponseError } from '../../api/errors'
import { api, type LogDoseApiArg } from '../../api/generated'
import type { AppThunk } from '../store'

export type QueuedDose = { request: LogDoseApiArg; personName: string }

type DoseQueue = {
  /** In the order of sending. A retraction is a second entry with the same `doseId`. */
  doses: QueuedDose[]
  rejections: (QueuedDose & { message: string })[]
  failureCount: number
}

const REJECTION_STATUSES = [403, 404, 409, 422]

const initialState: DoseQueue = { doses: [], rejections: [], failureCount: 0 }

export const doseQueueSlice = createSlice({
  name: 'doseQueue',
  initialState,
  reducers: {
    doseQueued(queue, { payload }: PayloadAction<QueuedDose>) {
      queue.doses.push(payload)
    },
    doseRejectionDismissed(queue) {
      queue.rejections.shift()
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.logDose.matchFulfilled, (queue, { meta }) => {
        removeDose(queue, meta.arg.originalArgs)
      })
      .addMatcher(api.endpoints.logDose.matchRejected, (queue, { meta, payload: error }) => {
        if (isResponseError(error) && REJECTION_STATUSES.includes(error.status)) {
          const dose = removeDose(queue, meta.arg.originalArgs)
          if (dose) queue.rejections.push({ ...dose, message: error.message })
        } else {
          queue.failureCount += 1
        }
      }),
})

export const { doseRejectionDismissed } = doseQueueSlice.actions

export function enqueueDose(dose: QueuedDose): AppThunk<Promise<void>> {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(doseQueueSlice.actions.doseQueued(dose))
    return flushStorage()
  }
}

function removeDose(
  queue: DoseQueue,
  { doseId, doseInput }: LogDoseApiArg,
): QueuedDose | undefined {
  queue.failureCount = 0
  const index = queue.doses.findIndex(
    ({ request }) =>
      request.doseId === doseId &&
      request.doseInput.retractionReason === doseInput.retractionReason,
  )
  return index === -1 ? undefined : queue.doses.splice(index, 1)[0]
}

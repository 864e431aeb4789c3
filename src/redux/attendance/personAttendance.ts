import { createSelector } from '@reduxjs/toolkit'

import type { AttendanceResponse, Mark, MarkInput } from '../../api/generated'
import type { RootState } from '../store'
import { isPickup } from './queue'

/** A person's synced record with their queued changes applied. Compare it with `shallowEqual`. */
export type PersonAttendance = {
  mark?: Mark
  markedAt?: string
  pickupId?: string
  pickedUpAt?: string
  pickupAdultName?: string
  isPickupFlagged?: boolean
  /** Unset while the pickup is queued. */
  releasedByName?: string
  isQueued: boolean
  /** In milliseconds, or 0 without a record. */
  changedAt: number
}

const selectQueuedInputs = createSelector(
  (state: RootState) => state.encrypted.attendanceQueue.marks,
  (marks) => {
    const inputsByKey: Partial<Record<string, MarkInput[]>> = {}
    for (const { input } of marks) {
      const inputs = (inputsByKey[`${input.sessionId}/${input.personId}`] ??= [])
      inputs.push(input)
    }
    return inputsByKey
  },
)

export function selectPersonAttendance(
  state: RootState,
  sessionId: string,
  personId: string,
): PersonAttendance {
  const record = state.encrypted.rosters.records[sessionId]?.[personId]
  const inputs = selectQueuedInputs(state)[`${sessionId}/${personId}`] ?? []
  const attendance = inputs.reduce(applyInput, convertRecord(record))
  const isImpliedPresent = attendance.pickedUpAt && attendance.mark !== 'late'
  return isImpliedPresent ? { ...attendance, mark: 'present' } : attendance
}

function convertRecord(record: AttendanceResponse | undefined): PersonAttendance {
  if (!record) return { isQueued: false, changedAt: 0 }
  const { mark, takenAt, pickup } = record
  return {
    mark: mark ?? undefined,
    markedAt: takenAt,
    // A pickup that version 1 stored has an empty id.
    pickupId: pickup?.id || undefined,
    pickedUpAt: pickup?.pickedUpAt,
    pickupAdultName: pickup?.adultName,
    isPickupFlagged: pickup?.isFlagged,
    releasedByName: pickup?.releasedByName,
    isQueued: false,
    changedAt: Math.max(Date.parse(takenAt), Date.parse(pickup?.pickedUpAt ?? takenAt)),
  }
}

/** Predicts what the server will do with `input`. */
function applyInput(attendance: PersonAttendance, input: MarkInput): PersonAttendance {
  const { mark, markedAt } = attendance
  const queuedState = { isQueued: true, changedAt: Date.parse(input.takenAt) }
  if (input.undoReason) return { mark, markedAt, ...queuedState }
  if (isPickup(input)) {
    return {
      mark,
      markedAt,
      pickupId: input.clientId,
      pickedUpAt: input.takenAt,
      pickupAdultName: input.pickupAdultName ?? undefined,
      isPickupFlagged: !input.pickupAdultId,
      ...queuedState,
    }
  }
  if (input.onlyIfUnmarked && mark) return attendance
  return { ...attendance, mark: input.mark ?? undefined, markedAt: input.takenAt, ...queuedState }
}

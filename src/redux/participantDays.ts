import { createSlice } from '@reduxjs/toolkit'

import { isDenial } from '../api/errors'
import { api, type DayResponse, type GetParticipantDayApiArg } from '../api/generated'
import { useAppSelector } from './hooks'
import { profileLoaded } from './offline/offlineSlice'

type StoredDay = { args: GetParticipantDayApiArg; day: DayResponse; receivedAt: number }

const MAX_DAY_COUNT = 10

const { getParticipantDay } = api.endpoints

/** The days that a parent opened last, newest first. Encrypted, because a day lists doses. */
export const participantDaysSlice = createSlice({
  name: 'participantDays',
  initialState: [] as StoredDay[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(profileLoaded, (days, { payload: { householdMembers } }) => {
        const isManaged = ({ args }: StoredDay) =>
          householdMembers.some(({ id }) => id === args.personId)
        return days.every(isManaged) ? days : days.filter(isManaged)
      })
      .addMatcher(getParticipantDay.matchFulfilled, (days, { meta, payload: day }) => {
        const args = meta.arg.originalArgs
        const otherDays = days.filter((stored) => !isRequestedDay(stored, args))
        const receivedAt = meta.fulfilledTimeStamp
        return [{ args, day, receivedAt }, ...otherDays].slice(0, MAX_DAY_COUNT)
      })
      .addMatcher(getParticipantDay.matchRejected, (days, { meta, payload: error }) =>
        isDenial(error)
          ? days.filter(({ args }) => !isSameEnrollment(args, meta.arg.originalArgs))
          : days,
      ),
})

export function useStoredDay(args: GetParticipantDayApiArg): StoredDay | undefined {
  return useAppSelector((state) =>
    state.encrypted.participantDays.find((stored) => isRequestedDay(stored, args)),
  )
}

/** A request without `sessionId` gets the nearest session, which a later request can name. */
function isRequestedDay(stored: StoredDay, args: GetParticipantDayApiArg): boolean {
  const sessionIds = [stored.args.sessionId, stored.day.session.id]
  return isSameEnrollment(stored.args, args) && sessionIds.includes(args.sessionId ?? undefined)
}

function isSameEnrollment(first: GetParticipantDayApiArg, second: GetParticipantDayApiArg) {
  return first.id === second.id && first.personId === second.personId
}

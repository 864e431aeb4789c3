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
        const otherDays = days.filter(
          (stored) =>
            !isSameEnrollment(stored.args, args) || stored.day.session.id !== day.session.id,
        )
        const receivedAt = meta.fulfilledTimeStamp
        return [{ args, day, receivedAt }, ...otherDays].slice(0, MAX_DAY_COUNT)
      })
      .addMatcher(getParticipantDay.matchRejected, (days, { meta, payload: error }) =>
        isDenial(error)
          ? days.filter(({ args }) => !isSameEnrollment(args, meta.arg.originalArgs))
          : days,
      ),
})

/** Without `args.sessionId`, returns the stored session that is nearest to the current time. */
export function useStoredDay(args: GetParticipantDayApiArg): StoredDay | undefined {
  const days = useAppSelector((state) => state.encrypted.participantDays).filter((stored) =>
    isSameEnrollment(stored.args, args),
  )
  if (args.sessionId) return days.find(({ day }) => day.session.id === args.sessionId)
  return days.sort((first, second) => getDistanceMs(first) - getDistanceMs(second)).at(0)
}

function getDistanceMs({ day: { session } }: StoredDay): number {
  const now = Date.now()
  return Math.max(Date.parse(session.startsAt) - now, now - Date.parse(session.endsAt), 0)
}

function isSameEnrollment(first: GetParticipantDayApiArg, second: GetParticipantDayApiArg) {
  return first.id === second.id && first.personId === second.personId
}

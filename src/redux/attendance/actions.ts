import { v4 as createUuid } from 'uuid'

import type { Mark, PickupAdultResponse, RosterPerson, SessionResponse } from '../../api/generated'
import { formatFullName } from '../../formatting'
import type { AppThunk, RootState } from '../store'
import { marksQueued, submissionQueued, type QueuedMark } from './queue'
import { selectPersonAttendance } from './selectors'

type MarkDetails = {
  session: SessionResponse
  person: RosterPerson
  mark: Mark
  pickupAdult?: PickupAdultResponse
}

export function markPersons(
  session: SessionResponse,
  persons: RosterPerson[],
  mark: Mark,
): AppThunk<Promise<void>> {
  return enqueueMarks(persons.map((person) => ({ session, person, mark })))
}

/** A child who is picked up has attended, so an absent or missing mark becomes Present. */
export function recordPickup(
  session: SessionResponse,
  person: RosterPerson,
  pickupAdult: PickupAdultResponse,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const isLate = selectPersonAttendance(getState(), session.id, person.id).mark === 'late'
    const mark = isLate ? 'late' : 'present'
    return dispatch(enqueueMarks([{ session, person, mark, pickupAdult }]))
  }
}

export function submitAttendance({ id, title }: SessionResponse): AppThunk<Promise<void>> {
  return (dispatch, _getState, { flushStorage }) => {
    const submittedAt = new Date().toISOString()
    dispatch(submissionQueued({ sessionId: id, sessionTitle: title, submittedAt }))
    return flushStorage()
  }
}

function enqueueMarks(marks: MarkDetails[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushStorage }) => {
    dispatch(marksQueued(marks.map((details) => createQueuedMark(getState(), details))))
    return flushStorage()
  }
}

function createQueuedMark(
  state: RootState,
  { session, person, mark, pickupAdult }: MarkDetails,
): QueuedMark {
  const { changedAt } = selectPersonAttendance(state, session.id, person.id)
  // A correction must be newer than the mark on screen, even when this device's clock is behind.
  const takenAt = new Date(Math.max(Date.now(), changedAt + 1)).toISOString()
  return {
    input: {
      clientId: createUuid(),
      sessionId: session.id,
      personId: person.id,
      mark,
      takenAt,
      pickupAdultId: pickupAdult?.id,
    },
    sessionTitle: session.title,
    personName: formatFullName(person),
    pickupAdultName: pickupAdult?.name,
  }
}

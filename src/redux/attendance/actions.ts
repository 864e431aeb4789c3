import { v4 as createUuid } from 'uuid'

import {
  api,
  type Mark,
  type MarkInput,
  type RosterPerson,
  type SessionResponse,
} from '../../api/generated'
import { formatFullName } from '../../formatting'
import type { AppThunk, RootState } from '../store'
import { selectPersonAttendance } from './personAttendance'
import { marksQueued, submissionQueued, type QueuedMark } from './queue'
import { selectRoster } from './selectors'

type Change = Omit<MarkInput, 'clientId' | 'sessionId' | 'personId' | 'takenAt'> & {
  person: RosterPerson
}

/** An adult without an id is not on the pickup list, so the server flags the pickup. */
export type Pickup = { person: RosterPerson; adult: { id?: string; name: string } }

/** A null `mark` clears the person's mark. */
export function markPerson(
  session: SessionResponse,
  person: RosterPerson,
  mark: Mark | null,
): AppThunk<Promise<void>> {
  return enqueueChanges(session, [{ person, mark }])
}

/** These marks replace none that another device has taken. */
export function markRemainingPersons(
  session: SessionResponse,
  persons: RosterPerson[],
  mark: Mark,
): AppThunk<Promise<void>> {
  const changes = persons.map((person) => ({ person, mark, onlyIfUnmarked: true }))
  return enqueueChanges(session, changes)
}

export function recordPickups(
  session: SessionResponse,
  pickups: Pickup[],
): AppThunk<Promise<void>> {
  const changes = pickups.map(({ person, adult }): Change => ({
    person,
    mark: 'present',
    pickupAdultId: adult.id,
    pickupAdultName: adult.name,
  }))
  return enqueueChanges(session, changes)
}

export function undoPickup(
  session: SessionResponse,
  person: RosterPerson,
  { pickupId, reason }: { pickupId?: string; reason: string },
): AppThunk<Promise<void>> {
  return enqueueChanges(session, [
    { person, mark: null, undoReason: reason, undonePickupId: pickupId },
  ])
}

export function submitAttendance({ id, title }: SessionResponse): AppThunk<Promise<void>> {
  return (dispatch, _getState, { flushStorage }) => {
    const submittedAt = new Date().toISOString()
    dispatch(submissionQueued({ sessionId: id, sessionTitle: title, submittedAt }))
    return flushStorage()
  }
}

/** Refetches a roster that has changed on the server, if this device has a copy of it. */
export function refreshStoredRoster(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A request in flight may have read the roster before the change.
    await dispatch(api.util.getRunningQueryThunk('getRoster', { id }))
    if (!selectRoster(getState(), id)) return
    dispatch(api.endpoints.getRoster.initiate({ id }, { forceRefetch: true, subscribe: false }))
  }
}

function enqueueChanges(session: SessionResponse, changes: Change[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushStorage }) => {
    dispatch(marksQueued(changes.map((change) => createQueuedMark(getState(), session, change))))
    return flushStorage()
  }
}

function createQueuedMark(
  state: RootState,
  session: SessionResponse,
  { person, ...fields }: Change,
): QueuedMark {
  const { changedAt } = selectPersonAttendance(state, session.id, person.id)
  // A correction must be newer than the mark on screen, even when this device's clock is behind.
  const takenAt = new Date(Math.max(Date.now(), changedAt + 1)).toISOString()
  return {
    input: {
      clientId: createUuid(),
      sessionId: session.id,
      personId: person.id,
      takenAt,
      ...fields,
    },
    sessionTitle: session.title,
    personName: formatFullName(person),
  }
}

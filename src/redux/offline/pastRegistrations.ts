import { createListenerMiddleware } from '@reduxjs/toolkit'

import { infiniteApi } from '../../api/infiniteEndpoints'
import type { RootState } from '../store'
import { partsSynced, type OfflineState } from './offlineSlice'

/** Loads the past registrations into the offline slice. They are no part of `GET /sync`. */
export function prefetchPastRegistrations() {
  const options = { forceRefetch: true, subscribe: false }
  return infiniteApi.endpoints.registrationPages.initiate({ period: 'past' }, options)
}

/** Reloads them when a sync shows that a registration has ended or access to a person has. */
export const pastRegistrationsListener = createListenerMiddleware<RootState>()

pastRegistrationsListener.startListening({
  predicate(action, state, previousState) {
    if (!partsSynced.match(action)) return false
    const currentIds = new Set(listRecords(state.offline).map(({ id }) => id))
    return listRecords(previousState.offline).some(({ id }) => !currentIds.has(id))
  },
  effect: (_action, { dispatch }) => {
    dispatch(prefetchPastRegistrations())
  },
})

function listRecords({ entries }: OfflineState): { id: string }[] {
  return [
    ...(entries.upcomingRegistrations?.value ?? []),
    ...(entries.me?.value.householdMembers ?? []),
  ]
}

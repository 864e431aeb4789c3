import { createListenerMiddleware } from '@reduxjs/toolkit'

import { api } from '../api/generated'
import { listChangedRegistrations } from './changedRegistrations'
import { registrationsWritten } from './offline/offlineSlice'
import type { RootState } from './store'

/** Applies a write's result to the offline lists, so that it shows without another request. */
export const offlineRegistrationsListener = createListenerMiddleware<RootState>()

offlineRegistrationsListener.startListening({
  predicate: (action) => listChangedRegistrations(action).length > 0,
  effect: async (action, { delay, dispatch, getState }) => {
    // The form reports the result first, because the updated registration can unmount it.
    await delay(0)
    if (getState().session.status !== 'active') return
    const registrations = listChangedRegistrations(action)
    dispatch(registrationsWritten(registrations))
    for (const registration of registrations) {
      dispatch(
        api.util.updateQueryData('getRegistration', { id: registration.id }, () => registration),
      )
    }
  },
})

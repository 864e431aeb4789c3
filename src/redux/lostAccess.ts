import { createListenerMiddleware } from '@reduxjs/toolkit'

import { findDeniedQuery } from '../api/deniedRecords'
import { api } from '../api/generated'
import type { RootState } from './store'

/** Refreshes what the phone stores when a record that was readable no longer is. */
export const lostAccessListener = createListenerMiddleware<RootState>()

lostAccessListener.startListening({
  predicate(action, _state, previousState) {
    const deniedQuery = findDeniedQuery(action)
    return Boolean(deniedQuery && previousState.api.queries[deniedQuery.cacheKey]?.data)
  },
  effect(_action, { dispatch }) {
    dispatch(api.util.invalidateTags(['me', 'registrations']))
  },
})

import { createListenerMiddleware } from '@reduxjs/toolkit'

import { addTagTypes, api } from '../api/generated'

/** Refetches after a look-up, because the write can have committed after the previous refetch. */
export const appliedLookupListener = createListenerMiddleware()

appliedLookupListener.startListening({
  matcher: api.endpoints.lookUpOutcome.matchFulfilled,
  effect: ({ payload }, { dispatch }) => {
    if (payload.status !== 'not_applied') dispatch(api.util.invalidateTags([...addTagTypes]))
  },
})

import { createListenerMiddleware } from '@reduxjs/toolkit'

import { addTagTypes, api } from '../api/generated'
import type { RootState } from '../redux/store'
import { requestEnded } from './writeProgress'

/** Refetches after a look-up, because the write can have committed after the previous refetch. */
export const appliedLookupListener = createListenerMiddleware<RootState>()

appliedLookupListener.startListening({
  matcher: api.endpoints.lookUpOutcome.matchFulfilled,
  effect: ({ payload }, { dispatch }) => {
    if (payload.status !== 'not_applied') dispatch(api.util.invalidateTags([...addTagTypes]))
  },
})

// The wizard refetches when it closes, which misses a write that ends after that.
appliedLookupListener.startListening({
  actionCreator: requestEnded,
  effect: ({ payload: { key, progress } }, { dispatch, getState }) => {
    const { encrypted, writeProgress } = getState()
    const write = encrypted.pendingWrites.find((item) => item.key === key)
    if (
      progress.status === 'applied' &&
      write &&
      !writeProgress.openFormIds.includes(write.formId)
    ) {
      dispatch(api.util.invalidateTags([...addTagTypes]))
    }
  },
})

import { createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit'

import { api, type CheckoutState } from '../api/generated'
import { getWriteResult } from '../writes/endpoints'
import type { RootState } from './store'

const FINAL_STEPS = ['confirmed', 'waitlisted', 'ended']

/** Returns the wizard's state that `action` carries as the result of a write. */
export function getWrittenCheckout(action: UnknownAction): CheckoutState | undefined {
  return (
    getWriteResult(action, 'createOrder') ??
    getWriteResult(action, 'updateOrder') ??
    getWriteResult(action, 'signForms') ??
    getWriteResult(action, 'confirmHealth') ??
    getWriteResult(action, 'updateExtras') ??
    getWriteResult(action, 'updatePromoCode') ??
    getWriteResult(action, 'updateParticipants')?.checkout ??
    getWriteResult(action, 'completeCheckout')?.checkout
  )
}

/** Caches the state that each write of the wizard returns, so that no step reloads it. */
export const checkoutStatesListener = createListenerMiddleware<RootState>()

checkoutStatesListener.startListening({
  predicate: (action) => Boolean(getWrittenCheckout(action)),
  effect: async (action, { delay, dispatch, getState }) => {
    const value = getWrittenCheckout(action)
    if (!value) return
    const cachedIds = api.util
      .selectCachedArgsForQuery(getState(), 'getCheckout')
      .filter(
        (arg) => api.endpoints.getCheckout.select(arg)(getState()).data?.orderId === value.orderId,
      )
      .map(({ id }) => id)
    // The step reports its write's result first, because the confirmation unmounts it.
    if (cachedIds.length > 0 && FINAL_STEPS.includes(value.step)) await delay(0)
    const ids = [...new Set([...cachedIds, value.items[0].registrationId])]
    dispatch(
      api.util.upsertQueryEntries(
        ids.map((id) => ({ endpointName: 'getCheckout' as const, arg: { id }, value })),
      ),
    )
  },
})

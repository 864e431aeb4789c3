import { createListenerMiddleware } from '@reduxjs/toolkit'

import { api, type RegistrationResponse } from '../api/generated'
import { infiniteApi } from '../api/infiniteEndpoints'
import type { RootState } from './store'

const { completeCheckout, createRegistrations, getCheckout } = api.endpoints

/** Stores tickets from the response that issues them, since the refetch after it can fail. */
export const issuedTicketsListener = createListenerMiddleware<RootState>()

issuedTicketsListener.startListening({
  matcher: createRegistrations.matchFulfilled,
  effect: ({ payload }, { dispatch }) => {
    payload.forEach((registration) => dispatch(storeTickets(registration)))
  },
})

issuedTicketsListener.startListening({
  // The checkout is polled while its payment is pending.
  predicate: (action) =>
    completeCheckout.matchFulfilled(action) || getCheckout.matchFulfilled(action),
  effect: ({ payload }, { dispatch }) => {
    dispatch(storeTickets(payload.registration))
  },
})

function storeTickets(registration: RegistrationResponse) {
  return infiniteApi.util.updateQueryData(
    'registrationPages',
    { period: 'upcoming' },
    ({ pages }) => {
      if (registration.tickets.length === 0 || Date.parse(registration.endsAt) <= Date.now()) return
      for (const page of pages) {
        page.items = page.items.filter(({ id }) => id !== registration.id)
      }
      pages[0].items.push(registration)
      pages[0].items.sort(
        (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
      )
    },
  )
}

import { createNextState } from '@reduxjs/toolkit'
import type { PersistedState } from 'redux-persist'

/** The fields that a registration has in every storage version. */
type StoredRegistration = {
  cancelRefundCents: number
  participants: { withdrawalRefundCents: number }[]
}
type StoredQuery = { data: { pages: { items: StoredRegistration[] }[] } }
type StoredState = NonNullable<PersistedState> & { api?: { queries: Record<string, StoredQuery> } }

/** Returns `state` with the result of `getFields` assigned to each registration in its lists. */
export function updateStoredRegistrations(
  state: StoredState | undefined,
  getFields: (registration: StoredRegistration) => object,
): PersistedState {
  return createNextState(state, (draft) => {
    Object.entries(draft?.api?.queries ?? {})
      .filter(([cacheKey]) => cacheKey.startsWith('registrationPages('))
      .flatMap(([, query]) => query.data.pages)
      .flatMap(({ items }) => items)
      .forEach((registration) => Object.assign(registration, getFields(registration)))
  })
}

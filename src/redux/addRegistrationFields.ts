import { createNextState } from '@reduxjs/toolkit'
import type { PersistedState } from 'redux-persist'

type StoredQuery = { data: { pages: { items: object[] }[] } }
type StoredState = NonNullable<PersistedState> & { api?: { queries: Record<string, StoredQuery> } }

/** Returns `state` with `fields` added to each registration in its stored lists. */
export function addRegistrationFields(
  state: StoredState | undefined,
  fields: object,
): PersistedState {
  return createNextState(state, (draft) => {
    Object.entries(draft?.api?.queries ?? {})
      .filter(([cacheKey]) => cacheKey.startsWith('registrationPages('))
      .flatMap(([, query]) => query.data.pages)
      .flatMap(({ items }) => items)
      .forEach((registration) => Object.assign(registration, fields))
  })
}

import type { PersistedState } from 'redux-persist'

type StoredCache = {
  queries: Record<string, object | undefined>
  provided: { keys: Record<string, unknown> }
}

/** The lists that version 1 stored, with the endpoint that each has from version 2. */
const STORED_LISTS = [
  { listName: 'listSchedule', endpointName: 'schedulePages', args: { limit: 200 } },
  {
    listName: 'listRegistrations',
    endpointName: 'registrationPages',
    args: { period: 'upcoming' },
  },
  { listName: 'listRegistrations', endpointName: 'registrationPages', args: { period: 'past' } },
  { listName: 'listBranchUpdates', endpointName: 'branchUpdatePages', args: {} },
]

/** Moves the entries of version 1's single `listPages` endpoint to each list's own endpoint. */
export function splitListPagesEndpoint(
  state: (PersistedState & { api?: StoredCache }) | undefined,
): PersistedState {
  if (!state?.api) return state
  const { queries, provided } = state.api
  for (const { listName, endpointName, args } of STORED_LISTS) {
    const oldKey = `listPages(${JSON.stringify({ args, endpointName: listName })})`
    const newKey = `${endpointName}(${JSON.stringify(args)})`
    if (!queries[oldKey]) continue
    queries[newKey] = { ...queries[oldKey], endpointName, originalArgs: args }
    provided.keys[newKey] = provided.keys[oldKey]
    delete queries[oldKey]
    delete provided.keys[oldKey]
  }
  return state
}

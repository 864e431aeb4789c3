import { createNextState, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit'

import { isDenial } from './errors'
import { api } from './generated'

type ApiCache = ReturnType<typeof api.reducer>

type QueryMeta = { arg: { queryCacheKey?: string }; baseQueryMeta?: { url: string } }

/** The fields of a response that list records. */
const LIST_FIELDS = ['householdMembers', 'items', 'persons']

/** Returns the cache key and the URL of the query that `action` reports a 403 or 404 for. */
export function findDeniedQuery(action: UnknownAction) {
  if (!isRejectedWithValue(action) || !isDenial(action.payload)) return null
  const { arg, baseQueryMeta } = action.meta as QueryMeta
  return arg.queryCacheKey && baseQueryMeta
    ? { cacheKey: arg.queryCacheKey, url: baseQueryMeta.url }
    : null
}

/** The URL of a part of a record, such as /sessions/<id>/roster, ends in no id and matches nothing. */
export function findDeniedRecordId(action: UnknownAction): string | null {
  return findDeniedQuery(action)?.url.split('/').at(-1) ?? null
}

/**
 * The API's reducer. RTK Query keeps the last result of a failed query; after a 403 or 404 this
 * erases it, and removes the record from every cached list.
 */
export function apiReducer(state: ApiCache | undefined, action: UnknownAction): ApiCache {
  const nextState = api.reducer(state, action)
  const deniedQuery = findDeniedQuery(action)
  const recordId = findDeniedRecordId(action)
  if (deniedQuery === null || recordId === null) return nextState

  return createNextState(nextState, ({ queries }) => {
    const deniedEntry = queries[deniedQuery.cacheKey]
    delete deniedEntry?.data
    delete deniedEntry?.fulfilledTimeStamp
    Object.values(queries).forEach((entry) => removeFromLists(entry ?? {}, ['data'], recordId))
  })
}

function removeFromLists(parent: object, fieldNames: string[], recordId: string): void {
  const fields = parent as Record<string, { pages?: object[] } | null | undefined>
  for (const name of fieldNames) {
    const value = fields[name]
    if (Array.isArray(value)) {
      const items = value.filter((item) => ![item.id, item.registrationId].includes(recordId))
      if (items.length < value.length) Object.assign(parent, { [name]: items })
    } else if (value) {
      for (const page of value.pages ?? [value]) removeFromLists(page, LIST_FIELDS, recordId)
    }
  }
}

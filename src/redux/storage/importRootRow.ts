import { createMigrate, getStoredState, type PersistedState } from 'redux-persist'

import type { KeyValueStorage } from '../../platform/PlatformServices'
import { getLatestVersion, rootMigrations } from '../migrations'
import { SPLIT_LIST_NAMES, type StoredEntries } from './entryFormat'
import { migrateValue } from './entryMigrations'
import { readWithRetries } from './retries'

type Item = { id?: string; registrationId?: string }
type Response = { pages?: { items: Item[] }[]; items?: Item[]; unreadCount?: number }
type RootRow = PersistedState & {
  api?: { queries: Partial<Record<string, { data: Response; fulfilledTimeStamp: number }>> }
  preferences?: object
}

/** Releases up to 1.1.0 stored the preferences and RTK Query's cache under this one key. */
export const ROOT_ROW_KEY = 'persist:root'

const listItems = ({ pages = [] }: Response) => pages.flatMap(({ items }) => items)
const getData = (data: Response) => data

/** The name of the entry that each cached query becomes, and its value. */
const CONVERSIONS: [string, string, (data: Response) => unknown][] = [
  ['getMe(undefined)', 'me', getData],
  ['getStaffCounts(undefined)', 'staffCounts', getData],
  ['getUnreadCount(undefined)', 'unreadCount', (data) => data.unreadCount],
  ['listBranchUpdates({"limit":3})', 'latestUpdates', (data) => data.items],
  ['listClosures(undefined)', 'closures', getData],
  ['branchUpdatePages({})', 'branchUpdates', listItems],
  ['registrationPages({"period":"past"})', 'pastRegistrations', listItems],
  ['registrationPages({"period":"upcoming"})', 'upcomingRegistrations', listItems],
  ['schedulePages({"limit":200})', 'importedSchedule', listItems],
]

/** Returns the entries that the row holds; none when it is missing or unreadable. */
export async function importRootRow(storage: KeyValueStorage): Promise<StoredEntries> {
  const row = await readRootRow(storage).catch(() => undefined)
  if (!row) return {}

  const values: Record<string, unknown> = row.preferences ? { preferences: row.preferences } : {}
  const receivedAt: Record<string, number> = {}
  for (const [cacheKey, name, convertData] of CONVERSIONS) {
    const query = row.api?.queries[cacheKey]
    if (!query) continue
    values[name] = convertData(query.data)
    receivedAt[name] = query.fulfilledTimeStamp
  }
  // The sessions of the other registrations are derived from their meetings.
  const { importedSchedule = [], upcomingRegistrations = [] } = values as Record<string, Item[]>
  values.importedSchedule = importedSchedule.filter(
    ({ registrationId }) => !upcomingRegistrations.some(({ id }) => id === registrationId),
  )

  return Object.fromEntries(
    Object.entries({ ...values, receivedAt }).map(([name, value]) => [
      name,
      { value: migrateFromFirstVersion(name, value) },
    ]),
  )
}

async function readRootRow(storage: KeyValueStorage): Promise<RootRow | undefined> {
  const row = await readWithRetries(() => getStoredState({ key: 'root', storage }))
  return createMigrate(rootMigrations)(row as PersistedState, getLatestVersion(rootMigrations))
}

function migrateFromFirstVersion(name: string, entryValue: unknown): unknown {
  const migrate = (value: unknown) => migrateValue(name, { version: 1, value })
  return SPLIT_LIST_NAMES.includes(name)
    ? (entryValue as unknown[]).map(migrate)
    : migrate(entryValue)
}

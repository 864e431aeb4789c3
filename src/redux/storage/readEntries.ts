import type { KeyValueStorage } from '../../platform/PlatformServices'
import { getStorageKey, SPLIT_LIST_NAMES } from './entryFormat'
import type { StoredEntries, StoredEntry, StoredValue } from './entryFormat'
import { ENTRY_VERSION, migrateValue } from './entryMigrations'
import { readWithRetries } from './retries'

/** Returns the entries among `names` that are stored and readable, in the current version. */
export async function readEntries(
  storage: KeyValueStorage,
  names: string[],
): Promise<StoredEntries> {
  const entries: StoredEntries = {}
  await Promise.all(
    names.map(async (name) => {
      const entry = await readEntry(storage, name)
      if (entry) entries[name] = entry
    }),
  )
  return entries
}

async function readEntry(storage: KeyValueStorage, name: string): Promise<StoredEntry | null> {
  const stored = await readValue(storage, getStorageKey(name))
  if (!stored) return null
  // Without its digest, the next sync replaces a migrated or incomplete value.
  const digest = stored.version === ENTRY_VERSION ? stored.digest : undefined
  if (!SPLIT_LIST_NAMES.includes(name)) return { value: migrateValue(name, stored), digest }

  const ids = stored.value as string[]
  const records = await Promise.all(ids.map((id) => readValue(storage, getStorageKey(name, id))))
  return {
    value: records.flatMap((record) => (record ? [migrateValue(name, record)] : [])),
    digest: records.includes(null) ? undefined : digest,
  }
}

async function readValue(storage: KeyValueStorage, key: string): Promise<StoredValue | null> {
  try {
    return JSON.parse((await readWithRetries(() => storage.getItem(key))) ?? 'null')
  } catch {
    return null
  }
}

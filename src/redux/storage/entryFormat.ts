// How an entry maps to storage keys. This module has no imports, so that the benchmark can load it.

export type StoredEntry = { value: unknown; digest?: string }
export type StoredEntries = Partial<Record<string, StoredEntry>>

/** What one key holds. For a split list, the entry's own key holds the ids of its records. */
export type StoredValue = StoredEntry & { version: number }

export const KEY_PREFIX = 'offline:'

/** Android cannot read a value over 2 MB, so each record of these lists has a key of its own. */
export const SPLIT_LIST_NAMES = ['upcomingRegistrations', 'pastRegistrations', 'branchUpdates']

export function getStorageKey(name: string, recordId?: string): string {
  return KEY_PREFIX + (recordId === undefined ? name : `${name}:${recordId}`)
}

/**
 * Returns the storage operations that turn `saved` into `next`; a null text removes its key. In this
 * order, an interrupted save leaves no digest or id without its records.
 */
export function listChanges(saved: StoredEntries, next: StoredEntries, version: number) {
  const changes: { key: string; text: string | null }[] = []
  for (const name of Object.keys({ ...saved, ...next })) {
    if (saved[name]?.value === next[name]?.value && saved[name]?.digest === next[name]?.digest) {
      continue
    }
    const savedTexts = serializeEntry(name, saved[name], version)
    const nextTexts = serializeEntry(name, next[name], version)
    for (const key of new Set([...nextTexts.keys(), ...savedTexts.keys()])) {
      const text = nextTexts.get(key)
      if (text !== savedTexts.get(key)) changes.push({ key, text: text ?? null })
    }
  }
  return changes
}

function serializeEntry(name: string, entry: StoredEntry | undefined, version: number) {
  const texts = new Map<string, string>()
  if (!entry) return texts
  let { value } = entry
  if (SPLIT_LIST_NAMES.includes(name)) {
    const records = value as { id: string }[]
    for (const record of records) {
      texts.set(getStorageKey(name, record.id), JSON.stringify({ version, value: record }))
    }
    value = records.map(({ id }) => id)
  }
  return texts.set(getStorageKey(name), JSON.stringify({ version, digest: entry.digest, value }))
}

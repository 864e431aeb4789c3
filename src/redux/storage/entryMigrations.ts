import type { StoredValue } from './entryFormat'

/** Converts an entry's value from the previous version; for a split list, each of its records. */
type Migration = Partial<Record<string, (value: never) => unknown>>

function addMotif(registration: { category: string }): object {
  return { ...registration, motif: registration.category }
}

/**
 * Entries start at version 1, and the first item here makes version 2. When a stored value changes
 * shape, append a migration by entry name, such as `{ me: (me: object) => ({ ...me, age: null }) }`.
 */
const MIGRATIONS: Migration[] = [
  { upcomingRegistrations: addMotif, pastRegistrations: addMotif },
  { openingHours: (hours: object) => ({ holidays: [], ...hours }) },
]

export const ENTRY_VERSION = MIGRATIONS.length + 1

export function migrateValue(
  name: string,
  { version, value }: StoredValue,
  migrations = MIGRATIONS,
): unknown {
  return migrations
    .slice(version - 1)
    .reduce((result, migration) => migration[name]?.(result as never) ?? result, value)
}

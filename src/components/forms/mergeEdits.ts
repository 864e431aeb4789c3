type Fields = Record<string, unknown>

/** Ignores the whitespace around text, which the server strips. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return serializeValue(first) === serializeValue(second)
}

function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, item) => (typeof item === 'string' ? item.trim() : item))
}

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null
}

/**
 * Combines two edits of `base`, field by field and list entry by list entry. Where both changed
 * the same field, `local` wins.
 */
export function mergeEdits<Value>(base: Value, local: Value, remote: Value): Value {
  if (isSameValue(remote, base)) return local
  if (isSameValue(local, base)) return remote
  if (Array.isArray(base) && Array.isArray(local) && Array.isArray(remote)) {
    return mergeLists(base, local, remote) as Value
  }
  if (hasFields(base) && hasFields(local) && hasFields(remote)) {
    return mergeFields(base, local, remote) as Value
  }
  return local
}

function mergeFields(base: Fields, local: Fields, remote: Fields): Fields {
  return Object.fromEntries(
    Object.keys(remote).map((name) => [name, mergeEdits(base[name], local[name], remote[name])]),
  )
}

function mergeLists(base: unknown[], local: unknown[], remote: unknown[]): unknown[] {
  const keptEntries = local.filter((entry) => hasEntry(remote, entry) || !hasEntry(base, entry))
  const addedEntries = remote.filter((entry) => !hasEntry(base, entry) && !hasEntry(local, entry))
  return [...keptEntries, ...addedEntries]
}

function hasEntry(list: unknown[], entry: unknown): boolean {
  return list.some((other) => isSameValue(other, entry))
}

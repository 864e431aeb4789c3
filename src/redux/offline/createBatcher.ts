/** Returns a function whose calls within one turn of the event loop share one call of `send`. */
export function createBatcher<Key>(send: (keys: Key[]) => Promise<void>) {
  let keys = new Set<Key>()
  let result: Promise<void> | null = null

  async function sendNextBatch(): Promise<void> {
    await new Promise<void>((resolve) => setTimeout(resolve))
    const batchKeys = [...keys]
    keys = new Set()
    result = null
    await send(batchKeys)
  }

  return (key: Key): Promise<void> => {
    keys.add(key)
    return (result ??= sendNextBatch())
  }
}

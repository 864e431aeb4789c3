const READ_RETRY_DELAYS_MS = [50, 250]
const RETRY_INTERVAL_MS = 2_000

/** Rejects when `read` has failed three times. */
export async function readWithRetries<Result>(read: () => Promise<Result>): Promise<Result> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await read()
    } catch {
      await sleep(delayMs)
    }
  }
  return read()
}

/** Never rejects. Calls `onFailure` each time that `readWithRetries` fails, and starts it again. */
export async function readUntilSuccessful<Result>(
  read: () => Promise<Result>,
  onFailure: () => void,
): Promise<Result> {
  for (;;) {
    try {
      return await readWithRetries(read)
    } catch {
      onFailure()
      await sleep(RETRY_INTERVAL_MS)
    }
  }
}

/** Resolves after the first attempt of `write`, successful or not. */
export type RetryingWriter = (key: string, write: () => Promise<void>) => Promise<void>

/**
 * Returns a function that repeats a failed write until it succeeds or another write with the same
 * `key` starts. `onFailure` is called for each write's first failure.
 */
export function createRetryingWriter(onFailure: () => void): RetryingWriter {
  const latestWrites = new Map<string, () => Promise<void>>()

  async function repeatWrite(key: string, write: () => Promise<void>): Promise<void> {
    await sleep(RETRY_INTERVAL_MS)
    if (latestWrites.get(key) === write) write().catch(() => repeatWrite(key, write))
  }

  return (key, write) => {
    latestWrites.set(key, write)
    return write().catch(() => {
      onFailure()
      repeatWrite(key, write)
    })
  }
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/** Shares one call of `load` between callers. A rejection is not cached, so the next call retries. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let cachedResult: Promise<Result> | null = null
  return () => {
    cachedResult ??= load().catch((error: unknown) => {
      cachedResult = null
      throw error
    })
    return cachedResult
  }
}

import { useCallback, useRef } from 'react'
import { v4 as createUuid } from 'uuid'

import { isRefusal } from './errors'

/**
 * Returns a function that calls `send` with an Idempotency-Key. The key stays the same until the
 * server accepts or refuses the request, so a double tap or a retry after a timeout acts once.
 * `send` must reject on failure, as a mutation's `unwrap()` does.
 */
export function useIdempotencyKey() {
  const currentKey = useRef<string | null>(null)

  return useCallback(async <Result>(send: (key: string) => Promise<Result>): Promise<Result> => {
    const key = (currentKey.current ??= createUuid())
    const discardKey = () => {
      if (currentKey.current === key) currentKey.current = null
    }
    try {
      const result = await send(key)
      discardKey()
      return result
    } catch (error) {
      if (isRefusal(error) && error.status < 500) discardKey()
      throw error
    }
  }, [])
}

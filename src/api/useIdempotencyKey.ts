import { useCallback, useRef } from 'react'
import { v4 as createUuid } from 'uuid'

import { isRefusal } from './errors'

/**
 * Returns a function that calls `send` with an Idempotency-Key. The key stays the same until the
 * server accepts or refuses the request, so a double tap or a retry after a timeout acts once.
 * `send` must reject on failure, as a mutation's `unwrap()` does. Each `scope` has its own key.
 */
export function useIdempotencyKey() {
  const keysByScope = useRef(new Map<string, string>())

  return useCallback(
    async <Result>(send: (key: string) => Promise<Result>, scope = ''): Promise<Result> => {
      const keys = keysByScope.current
      const key = keys.get(scope) ?? createUuid()
      keys.set(scope, key)
      const discardKey = () => {
        if (keys.get(scope) === key) keys.delete(scope)
      }
      try {
        const result = await send(key)
        discardKey()
        return result
      } catch (error) {
        if (isRefusal(error) && error.status < 500) discardKey()
        throw error
      }
    },
    [],
  )
}

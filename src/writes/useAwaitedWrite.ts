import { useState } from 'react'

import type { ApiError } from '../api/errors'
import type { WriteStatus } from '../components'
import type { WriteArgs, WriteName, WriteResult } from './endpoints'
import { useIdempotentWrite } from './useIdempotentWrite'

type Resolvers<Result> = { resolve(result: Result): void; reject(error: ApiError): void }

type SendWrite<Name extends WriteName> = (
  args: WriteArgs<Name>,
  subject: string,
) => Promise<WriteResult<Name>>

/**
 * `useIdempotentWrite` for a caller that continues after the outcome. The promise stays pending
 * during a look-up. If the caller unmounts first, WriteOutcomeSheets reports the outcome.
 */
export function useAwaitedWrite<Name extends WriteName>(
  endpointName: Name,
  scope?: string,
): [SendWrite<Name>, WriteStatus] {
  const [resolvers, setResolvers] = useState<Resolvers<WriteResult<Name>>>()
  const write = useIdempotentWrite(endpointName, {
    scope,
    isOpen: resolvers !== undefined,
    requiresFocus: false,
    onSuccess(result) {
      setResolvers(undefined)
      resolvers?.resolve(result)
    },
    onError(error) {
      setResolvers(undefined)
      resolvers?.reject(error)
      return true
    },
  })

  const sendWrite: SendWrite<Name> = (args, subject) =>
    new Promise((resolve, reject) => {
      setResolvers({ resolve, reject })
      write.send(args, subject)
    })

  return [sendWrite, write]
}

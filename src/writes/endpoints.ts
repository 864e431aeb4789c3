import type { UnknownAction } from '@reduxjs/toolkit'

import { api } from '../api/generated'

export const KEY_HEADER = 'Idempotency-Key'

type Endpoints = typeof api.endpoints
type EndpointArgs<Name extends keyof Endpoints> = Endpoints[Name]['Types']['QueryArg']

/** The name of an endpoint that takes an Idempotency-Key. */
export type WriteName = {
  [Name in keyof Endpoints]: typeof KEY_HEADER extends keyof EndpointArgs<Name> ? Name : never
}[keyof Endpoints]

export type WriteArgs<Name extends WriteName> = Omit<EndpointArgs<Name>, typeof KEY_HEADER>
export type WriteResult<Name extends WriteName> = Endpoints[Name]['Types']['ResultType']

/** Returns the result of `endpointName` that `action` carries, from a response or a look-up. */
export function getWriteResult<Name extends WriteName>(
  action: UnknownAction,
  endpointName: Name,
): WriteResult<Name> | undefined {
  if (api.endpoints.lookUpOutcome.matchFulfilled(action)) {
    const { operationId, result } = action.payload
    return operationId === endpointName ? (result as WriteResult<Name>) : undefined
  }
  const isResponse: boolean = api.endpoints[endpointName].matchFulfilled(action)
  return isResponse ? (action.payload as WriteResult<Name>) : undefined
}

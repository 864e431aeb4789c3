import { HttpResponse, type JsonBodyType } from 'msw'

import type { WriteName } from '../writes/endpoints'
import { mockPendingResponse, mockRoute } from './mockApi'

export const CHECKING_TITLE = 'Checking whether this went through'
export const NOT_APPLIED_MESSAGE = /didn't go through, so nothing has changed/

/** Drops the responses of `route`, and holds each look-up until the test gives the outcome. */
export function mockLostResponse(route: Parameters<typeof mockRoute>[0]) {
  const requests = mockRoute(route, () => new HttpResponse(null, { status: 504 }))
  const { requests: lookups, respond } = mockPendingResponse('PUT /outcomes/:key')
  return {
    requests,
    lookups,
    reportApplied: (operationId: WriteName, result: JsonBodyType) =>
      respond({ status: 'applied', operationId, result }),
    reportNotApplied: () => respond({ status: 'not_applied', operationId: null, result: null }),
  }
}

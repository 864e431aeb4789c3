import { HttpResponse } from 'msw'

import { mockRoute, type RecordedRequest } from './mockApi'

/** Answers `route` with 409 `edit_conflict` unless the body carries `currentVersion`. */
export function mockVersionedRoute(
  route: Parameters<typeof mockRoute>[0],
  currentVersion: number,
): RecordedRequest[] {
  return mockRoute(route, ({ body }) =>
    JSON.stringify(body).includes(`"version":${currentVersion}`)
      ? HttpResponse.json({})
      : HttpResponse.json({ code: 'edit_conflict', message: 'It has changed.' }, { status: 409 }),
  )
}

import { http, HttpResponse, type JsonBodyType } from 'msw'
import { setupServer } from 'msw/native'

import type { ErrorResponse } from '../api/generated'
import { createBalance } from './factories/billing'
import { createBranchHours } from './factories/branches'
import { createPage } from './factories/pages'
import { createMe } from './factories/users'
import { respondToSync } from './mockSync'

const API_URL = 'https://api.fieldhouse.test'

/** A method and a path pattern, such as `POST /registrations/:id/cancel`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`

export type RecordedRequest = { url: URL; headers: Headers; body: unknown }

type Responder = (request: RecordedRequest) => Response | Promise<Response>

let isReachable = true
const unhandledRoutes = new Set<string>()

// The app would catch an error thrown here, so the route is recorded and `afterEach` throws.
const mockServer = setupServer(
  http.all('*', ({ request }) => {
    if (!isReachable) return HttpResponse.error()
    unhandledRoutes.add(`${request.method} ${new URL(request.url).pathname}`)
    return new HttpResponse(null, { status: 501 })
  }),
)

beforeAll(() => mockServer.listen())
afterAll(() => mockServer.close())

afterEach(() => {
  if (unhandledRoutes.size > 0) {
    throw new Error(`Requests without a mock: ${[...unhandledRoutes].join(', ')}`)
  }
})

beforeEach(() => {
  isReachable = true
  unhandledRoutes.clear()
  mockServer.resetHandlers()
  mockResponse('GET /healthz', {})
  mockResponse('POST /auth/revoke')
  mockSync()
  mockResponse('GET /me', createMe())
  mockResponse('GET /household/safety-alerts', {
    childrenWithoutPhone: [],
    unacknowledgedSummaries: [],
  })
  mockResponse('GET /registrations', createPage([]))
  mockResponse('GET /balance', createBalance())
  mockResponse('GET /autopay', { dues: null, purchases: [] })
  mockResponse('GET /statements', [])
  mockResponse('GET /notifications/unread-count', { unreadCount: 0 })
  mockResponse('GET /staff-counts', {
    openTaskCount: 0,
    overdueTaskCount: 0,
    unresolvedIncidentCount: 0,
  })
  mockResponse('GET /sync/urgentUpdates', [])
  mockResponse('GET /sync/usualClasses', [])
  mockResponse('GET /updates', createPage([]))
  mockResponse('GET /closures', [])
  mockResponse('GET /branches/:id/hours', createBranchHours())
})

/** Answers `route` through `respond`. Returns a list that grows with the requests received. */
export function mockRoute(route: Route, respond: Responder): RecordedRequest[] {
  const [method, path] = route.split(' ')
  const requests: RecordedRequest[] = []
  mockServer.use(
    http[method.toLowerCase() as keyof typeof http](API_URL + path, async ({ request }) => {
      if (!isReachable) return HttpResponse.error()
      const text = await request.text()
      const isJson = text !== '' && request.headers.get('Content-Type') === 'application/json'
      const recordedRequest = {
        url: new URL(request.url),
        headers: request.headers,
        body: isJson ? JSON.parse(text) : text,
      }
      requests.push(recordedRequest)
      return respond(recordedRequest)
    }),
  )
  return requests
}

/** Answers `GET /sync` from the mocks of each part's own route, as it does by default. */
export function mockSync(): RecordedRequest[] {
  return mockRoute('GET /sync', respondToSync)
}

export function mockResponse(route: Route, body: JsonBodyType = null): RecordedRequest[] {
  return mockRoute(route, () => HttpResponse.json(body))
}

export function mockErrorResponse(
  route: Route,
  status: number,
  error: ErrorResponse,
): RecordedRequest[] {
  return mockRoute(route, () => HttpResponse.json(error, { status }))
}

export function mockServerError(route: Route): RecordedRequest[] {
  return mockRoute(route, () => new HttpResponse(null, { status: 500 }))
}

/** Holds every response to `route` until `respond` is called. */
export function mockPendingResponse(route: Route) {
  let respond!: (body: JsonBodyType) => void
  const body = new Promise<JsonBodyType>((resolve) => (respond = resolve))
  const requests = mockRoute(route, async () => HttpResponse.json(await body))
  return { requests, respond }
}

/** While false, every request fails with a network error. */
export function setApiReachable(value: boolean): void {
  isReachable = value
}

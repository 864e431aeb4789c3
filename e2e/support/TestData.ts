import type accounts from '../../dev/accounts.json'
import type { Tokens } from '../../src/platform/PlatformServices'
import * as routes from './generated'

export type SampleAccount = Exclude<keyof typeof accounts, 'admin'>

export type TestData = ReturnType<typeof createTestData>

/** Throws an error that includes the response body unless the status is 2xx. */
async function fetchOrThrow(url: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init)
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`)
  return response
}

async function createTokens(user: routes.UserRecord): Promise<Tokens> {
  const tokens = await routes.createTokens({ user })
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token }
}

/** Calls the API as `user`. `route` is a method and a path, such as `GET /notifications`. */
async function sendAs<Result>(
  user: routes.UserRecord,
  route: string,
  body?: object,
): Promise<Result> {
  const [method, path] = route.split(' ')
  const { accessToken } = await createTokens(user)
  const response = await fetchOrThrow(routes.defaults.baseUrl + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': crypto.randomUUID(),
    },
  })
  return JSON.parse((await response.text()) || 'null')
}

/** Returns a function for each route of server/dev/e2e_routes, and `sendAs`. */
export function createTestData(baseUrl: string) {
  routes.defaults.baseUrl = baseUrl
  routes.defaults.fetch = fetchOrThrow
  return {
    ...routes,
    createFamily: (options: routes.FamilyOptions = {}) => routes.createFamily(options),
    createExpiredAccessToken: (user: routes.UserRecord) =>
      routes.createExpiredAccessToken({ user }),
    createTokens,
    getSampleUser: (account: SampleAccount) => routes.getSampleUser(account),
    sendAs,
  }
}

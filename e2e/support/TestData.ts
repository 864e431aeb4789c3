import type { APIRequestContext } from '@playwright/test'

import type accounts from '../../dev/accounts.json'
import type { Tokens } from '../../src/platform/PlatformServices'

/** The columns of a database record, in camelCase. */
export type DatabaseRecord = { id: string; [column: string]: unknown }

export type User = DatabaseRecord & { email: string }

export type Family = Record<'head' | 'adult', User> &
  Record<'branch' | 'household' | 'dana' | 'marcus' | 'ava' | 'theo', DatabaseRecord> & {
    password: string
  }

export type SampleAccount = Exclude<keyof typeof accounts, 'admin'>

type FamilyOptions = { branchId?: string; role?: 'member' | 'staff' | 'volunteer' }

/** Sets up and inspects server state without going through the app. */
export class TestData {
  constructor(private readonly request: APIRequestContext) {}

  /** Creates Dana (`head`), Marcus (`adult`), Ava (9) and Theo (5), by default in a new branch. */
  createFamily(options: FamilyOptions = {}): Promise<Family> {
    return this.sendRequest('POST /dev/families', options)
  }

  /** Calls a function of server/dev/factories. An argument can be a record from an earlier call. */
  createRecord(factoryName: `create_${string}`, args: object): Promise<DatabaseRecord> {
    return this.sendRequest(`POST /dev/factories/${factoryName}`, args)
  }

  /** Ends the household's holds now and runs the expiry job. */
  expireHolds(household: DatabaseRecord): Promise<void> {
    return this.sendRequest(`POST /dev/households/${household.id}/expire-holds`)
  }

  /** Records the gateway's result for the household's pending payment, as the worker does. */
  resolvePayment(household: DatabaseRecord): Promise<void> {
    return this.sendRequest(`POST /dev/households/${household.id}/resolve-payment`)
  }

  getSampleUser(account: SampleAccount): Promise<User> {
    return this.sendRequest(`GET /dev/sample-users/${account}`)
  }

  async createTokens(user: DatabaseRecord): Promise<Tokens> {
    const tokens = await this.sendRequest<Record<string, string>>('POST /dev/tokens', {
      userId: user.id,
    })
    return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token }
  }

  createExpiredAccessToken(user: DatabaseRecord): Promise<string> {
    return this.sendRequest('POST /dev/expired-access-tokens', { userId: user.id })
  }

  /** Calls the API as `user`. `route` is a method and a path, such as `GET /notifications`. */
  async sendAs<Result>(user: DatabaseRecord, route: string, data?: object): Promise<Result> {
    const { accessToken } = await this.createTokens(user)
    return this.sendRequest(route, data, {
      Authorization: `Bearer ${accessToken}`,
      'Idempotency-Key': crypto.randomUUID(),
    })
  }

  private async sendRequest<Result>(route: string, data?: object, headers = {}): Promise<Result> {
    const [method, path] = route.split(' ')
    const response = await this.request.fetch(path, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    })
    return JSON.parse((await response.text()) || 'null')
  }
}

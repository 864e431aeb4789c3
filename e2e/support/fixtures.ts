import { test as baseTest, type BrowserContext, type Page } from '@playwright/test'

import type { Family, UserRecord } from './generated'
import { createTestData, type TestData } from './TestData'

type Fixtures = {
  data: TestData
  family: Family
  /** Opens the app on a new phone, signed in as `user`, at a link path such as `book/classes`. */
  openApp(user: UserRecord, target?: string): Promise<Page>
}

export { expect } from '@playwright/test'

export const test = baseTest.extend<Fixtures>({
  data: ({ baseURL }, provide) => provide(createTestData(baseURL!)),

  family: async ({ data }, provide) => provide(await data.createFamily()),

  async openApp({ baseURL, browser, data }, provide) {
    const contexts: BrowserContext[] = []
    await provide(async (user, target = '') => {
      const tokens = await data.createTokens(user)
      const localStorage = [{ name: 'keychain:tokens', value: JSON.stringify(tokens) }]
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      })
      contexts.push(context)
      const page = await context.newPage()
      await page.goto(`/${target}`)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

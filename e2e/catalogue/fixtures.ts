import { expect, test as baseTest } from '../support/fixtures'
import { Phone } from './Phone'
import type { Scenario, View, Visit } from './Scenario'

type Fixtures = {
  phone: Phone
  /** Goes to `view` from the previous view of `scenario`. The first view launches the app. */
  openView(scenario: Scenario, view: View): Promise<void>
  waitForContent(): Promise<void>
  /** Yields each view of `scenario` when its content shows. */
  visitViews(scenario: Scenario): AsyncGenerator<Visit>
}

export { expect }

export const test = baseTest.extend<Fixtures>({
  async phone({ context, page }, provide) {
    const phone = new Phone(page, await context.newCDPSession(page))
    await phone.setModel(390)
    await provide(phone)
  },

  async openView({ data, page, phone }, provide) {
    async function launchApp(scenario: Scenario) {
      const { user, target } = await scenario.setUp(data)
      if (user) {
        const tokens = JSON.stringify(await data.createTokens(user))
        await page.addInitScript((value) => (localStorage['keychain:tokens'] ??= value), tokens)
      }
      await page.goto(`/${target}`)
      await page.locator('[role=button], [role=progressbar]').first().waitFor({ state: 'attached' })
    }

    await provide(async (scenario, view) => {
      if (view === scenario.views[0]) await launchApp(scenario)
      for (const runStep of view.steps ?? []) await runStep(page)
      // React Navigation names the document after the focused route.
      if (view.route) await expect(page).toHaveTitle(view.route)
      await phone.waitUntilIdle()
    })
  },

  waitForContent: ({ page, phone }, provide) =>
    provide(async () => {
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
      await phone.waitUntilIdle()
    }),

  visitViews: ({ openView, page, waitForContent }, provide) =>
    provide(async function* (scenario) {
      for (const view of scenario.views) {
        await openView(scenario, view)
        await waitForContent()
        yield { name: view.name, page }
      }
    }),
})

import { expect, test as baseTest } from '../support/fixtures'
import { Phone } from './Phone'
import type { Scene, View, Visit } from './Scene'

type Fixtures = {
  phone: Phone
  /** Goes to `view` from the previous view of `scene`. The first view launches the app. */
  openView(scene: Scene, view: View): Promise<void>
  waitForContent(): Promise<void>
  /** Yields each view of `scene` when its content shows. */
  visitViews(scene: Scene): AsyncGenerator<Visit>
}

export { expect }

export const test = baseTest.extend<Fixtures>({
  contextOptions: { reducedMotion: 'reduce' },

  async phone({ context, page }, provide) {
    const phone = new Phone(page, await context.newCDPSession(page))
    await phone.setModel(390)
    await provide(phone)
  },

  async openView({ data, page, phone }, provide) {
    async function launchApp(scene: Scene) {
      const { user, target } = await scene.setUp(data)
      if (user) {
        const tokens = JSON.stringify(await data.createTokens(user))
        await page.addInitScript((value) => (localStorage['keychain:tokens'] ??= value), tokens)
      }
      await page.goto(`/${target}`)
      await page.locator('[role=button], [role=progressbar]').first().waitFor({ state: 'attached' })
    }

    await provide(async (scene, view) => {
      if (view === scene.views[0]) await launchApp(scene)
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
    provide(async function* (scene) {
      for (const view of scene.views) {
        await openView(scene, view)
        await waitForContent()
        yield { name: view.name, page }
      }
    }),
})

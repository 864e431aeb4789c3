import { visitHostedPages } from '../catalogue/hostedPages'
import { test } from '../support/fixtures'

test('hosted', async ({ family, page: app }) => {
  for await (const { name, page } of visitHostedPages(app, family.head.email)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      for (const width of [390, 320]) {
        await page.emulateMedia({ colorScheme })
        await page.setViewportSize({ width, height: 640 })
        const path = `screenshots/hosted/${name}.content.${colorScheme}-${width}.png`
        await page.screenshot({ path, fullPage: true })
      }
    }
  }
})

import { test } from '../catalogue/fixtures'
import type { Phone } from '../catalogue/Phone'
import { scenarios } from '../catalogue/scenarios'
import { variants } from './variants'

async function captureVariants(phone: Phone, pathPrefix: string): Promise<void> {
  for (const [variantName, display] of variants) {
    await phone.setDisplay(display)
    await phone.page.screenshot({ path: `${pathPrefix}.${variantName}.png` })
  }
  await phone.setDisplay()
}

for (const scenario of scenarios) {
  test(scenario.name, async ({ openView, page, phone, waitForContent }) => {
    for (const view of scenario.views) {
      const captureState = (state: string) =>
        captureVariants(phone, `screenshots/${scenario.name}/${view.name}.${state}`)

      const failRequests = view.requestPath && (await phone.holdRequests(view.requestPath))
      await openView(scenario, view)
      if (failRequests) {
        await captureState('loading')
        failRequests()
        await waitForContent()
        await captureState('error')
        await page.unrouteAll({ behavior: 'wait' })
        // Reconnecting repeats the failed requests.
        await phone.setOffline(true)
        await phone.setOffline(false)
      }

      await waitForContent()
      await captureState('content')

      if (view.route) {
        await phone.setOffline(true)
        await captureState('offline')
        await phone.setOffline(false)
      }
    }
  })
}

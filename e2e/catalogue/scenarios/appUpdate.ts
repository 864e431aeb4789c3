import type { Page } from '@playwright/test'

import type { Scenario } from '../Scenario'
import { signInAsSample } from '../setUps'
import { goBack, pressButton } from '../steps'

/** Restarts the app as a version below the end-to-end server's minimum. */
async function restartAsOutdatedApp(page: Page): Promise<void> {
  await page.route('**/*', (route) =>
    route.fallback({ headers: { ...route.request().headers(), 'x-app-version': '0.9.0' } }),
  )
  await page.reload()
}

export const appUpdateScenarios: Scenario[] = [
  {
    name: 'app-update',
    setUp: signInAsSample('householdHead', ''),
    views: [
      { name: 'required', route: 'UpdateRequired', steps: [restartAsOutdatedApp] },
      { name: 'cards', steps: [pressButton('Member cards')] },
      { name: 'tickets', steps: [goBack, pressButton('Tickets')] },
    ],
  },
]

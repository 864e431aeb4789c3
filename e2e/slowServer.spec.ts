import type { Page } from '@playwright/test'

import { restartApp, waitUntilStored } from './support/device'
import { expect, test as baseTest } from './support/fixtures'
import { purchaseTickets } from './support/tickets'

const test = baseTest.extend<{ app: Page }>({
  /** The app after a restart, with two stored tickets and an API that never responds. */
  async app({ data, family, openApp }, provide) {
    const { codes } = await purchaseTickets(data, family)
    const app = await openApp(family.head)
    await waitUntilStored(app, family.head.email)
    await waitUntilStored(app, codes.dana)
    await app.route('**', (route) =>
      route.request().resourceType() === 'xhr' ? undefined : route.continue(),
    )
    await restartApp(app)
    await provide(app)
  },
})

test('Home shows the next booking before the API responds', async ({ app }) => {
  await expect(app.getByRole('button', { name: /Family Movie Night/ })).toBeVisible()
})

test('My schedule shows before the API responds', async ({ app }) => {
  await app.getByRole('tab', { name: 'Schedule' }).click()

  await app.getByRole('tab', { name: 'My registrations' }).waitFor()
  await expect(app.getByRole('button', { name: /Family Movie Night/ })).toBeVisible()
})

test('a ticket shows before the API responds', async ({ app }) => {
  await app.getByRole('button', { name: /Family Movie Night/ }).click()
  await app.getByRole('button', { name: 'Show 2 tickets' }).click()

  await expect(app.getByRole('img', { name: 'QR code for Dana' })).toBeVisible()
})

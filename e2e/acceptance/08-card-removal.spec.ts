import type { Page } from '@playwright/test'

import { expect, test } from '../support/fixtures'

test.beforeEach(async ({ data, family }) => {
  await data.createCard({ user: family.head })
  await data.createOpenInvoice({ user: family.head })
})

async function removeSavedCard(app: Page) {
  await app.getByRole('tab', { name: 'Cards' }).click()
  await app.getByRole('button', { name: 'Remove Visa ending in 4242' }).click()
  await app.getByRole('button', { name: 'Remove card' }).click()
}

test('removing the only card empties the list', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'financials')

  await removeSavedCard(app)

  await expect(app.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible()
})

test('checkout asks for a new card after the only one is removed', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'financials')
  await removeSavedCard(app)

  await app.getByRole('button', { name: 'Pay', exact: true }).click()

  await expect(app.getByLabel('Card number')).toBeVisible()
  await expect(app.getByText('Visa ending in 4242')).toHaveCount(0)
})

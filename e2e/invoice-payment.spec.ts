import type { Page } from '@playwright/test'

import { CARD_NUMBERS, fillCardForm } from './support/cards'
import { expect, test } from './support/fixtures'

test.beforeEach(async ({ data, family }) => {
  await data.createOpenInvoice({
    user: family.head,
    description: 'Swim Lessons 3',
    amountCents: 4500,
  })
})

async function clickButton(app: Page, name: string) {
  await app.getByRole('button', { name, exact: true }).click()
}

test('a saved card pays the whole balance', async ({ data, family, openApp }) => {
  await data.createCard({ user: family.head })
  await data.createOpenInvoice({ user: family.adult, amountCents: 1500 })
  const app = await openApp(family.head, 'financials')
  await clickButton(app, 'Pay')

  await clickButton(app, 'Pay $60.00')
  await clickButton(app, 'Done')

  await expect(app.getByText('All paid up')).toBeVisible()
})

test('a new card pays part of an invoice', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'financials')
  await app.getByRole('button', { name: 'Swim Lessons 3' }).click()
  await clickButton(app, 'Pay invoice')
  await app.getByRole('radio', { name: 'Other amount' }).click()
  await app.getByLabel('Amount to pay').fill('20')
  await fillCardForm(app)

  await clickButton(app, 'Pay $20.00')
  await clickButton(app, 'Done')
  await clickButton(app, 'Back')

  await expect(app.getByText('$25.00 left to pay')).toBeVisible()
})

test('another card pays after a decline', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'financials')
  await clickButton(app, 'Pay')
  await fillCardForm(app, CARD_NUMBERS.declined)
  await clickButton(app, 'Pay $45.00')
  await expect(app.getByRole('alert')).toContainText('Your card was declined.')

  await app.getByLabel('Card number').fill(CARD_NUMBERS.success)
  await clickButton(app, 'Pay $45.00')

  await expect(app.getByRole('heading', { name: 'Payment received' })).toBeVisible()
})

test('a charge that times out leaves the invoice processing', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'financials')
  await clickButton(app, 'Pay')
  await fillCardForm(app, CARD_NUMBERS.timeout)

  await clickButton(app, 'Pay $45.00')
  await clickButton(app, 'Done')

  await expect(app.getByRole('button', { name: 'Swim Lessons 3' })).toContainText('Processing')
})

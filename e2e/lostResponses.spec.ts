import { restartApp } from './support/device'
import { expect, test } from './support/fixtures'
import { allowLookups, dropResponse } from './support/lostResponses'

test('a part payment whose response is lost is reported after a restart and charged once', async ({
  data,
  family,
  openApp,
}) => {
  await data.createOpenInvoice({ user: family.head, amountCents: 4500 })
  await data.createCard({ user: family.head })
  const app = await openApp(family.head, 'financials')
  await dropResponse(app, '/payments')
  await app.getByRole('button', { name: 'Pay', exact: true }).click()
  await app.getByRole('radio', { name: 'Other amount' }).click()
  await app.getByLabel('Amount to pay').fill('20')
  await app.getByRole('button', { name: 'Pay $20.00' }).click()
  await expect(app.getByText('Checking whether this went through')).toBeVisible()

  await restartApp(app)
  await allowLookups(app)

  const report = app.getByRole('dialog').filter({ hasText: 'It went through' })
  await expect(report).toContainText('$20.00')
  await expect(app.getByText('$25.00').first()).toBeAttached()
})

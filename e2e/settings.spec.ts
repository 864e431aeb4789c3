import { expect, test } from './support/fixtures'

test('a new home branch changes the updates on Home', async ({ family, openApp }) => {
  const app = await openApp(family.head, 'settings')

  await app.getByRole('button', { name: 'Home branch' }).click()
  await app.getByRole('radio', { name: 'Northgate' }).click()
  await app.getByRole('button', { name: 'Save' }).click()
  await app.getByRole('button', { name: 'Back' }).click()

  await expect(app.getByText('The sauna is open again')).toBeVisible()
})

test('the selected language is saved to the account', async ({ data, family, openApp }) => {
  const app = await openApp(family.head, 'settings')

  await app.getByRole('button', { name: 'Language' }).click()
  await app.getByRole('radio', { name: 'Español' }).click()

  await expect.poll(() => data.sendAs(family.head, 'GET /me')).toMatchObject({ language: 'es' })
})

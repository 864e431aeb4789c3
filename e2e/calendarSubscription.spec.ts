import { expect, test } from './support/fixtures'
import { purchaseTickets } from './support/tickets'

test('the link that a member creates serves their schedule', async ({
  data,
  family,
  openApp,
  request,
}) => {
  await purchaseTickets(data, family)
  const app = await openApp(family.head, 'schedule/schedule')

  await app.getByRole('button', { name: 'Sync with my calendar' }).click()
  await app.getByRole('button', { name: 'Create my private link' }).click()

  await expect(app.getByText('Your private link is on.')).toBeVisible()
  const { url } = await data.sendAs<{ url: string }>(family.head, 'GET /calendar-subscription')
  const feed = await request.get(new URL(url).pathname)
  expect(await feed.text()).toContain('SUMMARY:Family Movie Night')
})

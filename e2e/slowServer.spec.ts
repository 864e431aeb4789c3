import { restartApp, waitUntilStored } from './support/device'
import { expect, test } from './support/fixtures'
import { purchaseTickets } from './support/tickets'

test('Home, My schedule and a ticket show before the API answers', async ({
  data,
  family,
  openApp,
}) => {
  const { codes } = await purchaseTickets(data, family)
  const app = await openApp(family.head)
  await waitUntilStored(app, family.head.email)
  await waitUntilStored(app, 'sessionId')
  await waitUntilStored(app, codes.dana)
  await app.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? undefined : route.continue(),
  )

  await restartApp(app)

  const eventRow = app.getByRole('button', { name: /Family Movie Night/ })
  await expect(eventRow).toBeVisible()
  await app.getByRole('tab', { name: 'Schedule' }).click()
  await eventRow.click()
  await app.getByRole('button', { name: 'Show 2 tickets' }).click()
  await expect(app.getByRole('img', { name: 'QR code for Dana' })).toBeVisible()
})

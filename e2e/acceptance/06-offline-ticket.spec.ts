import type { Page } from '@playwright/test'

import { decodeBarcode } from '../support/barcodes'
import { goOffline, goOnline, replaceTokens, restartApp, waitUntilStored } from '../support/device'
import { expect, test } from '../support/fixtures'
import { purchaseTickets } from '../support/tickets'

function scanTicket(app: Page, holderName: string) {
  return decodeBarcode(app.getByRole('img', { name: `QR code for ${holderName}` }), 'QR_CODE')
}

test('a purchased ticket shows its QR code offline', async ({ data, family, openApp }) => {
  const { codes } = await purchaseTickets(data, family)
  const app = await openApp(family.head, 'schedule/registrations')
  await waitUntilStored(app, codes.dana)
  await goOffline(app)

  await app.getByRole('button', { name: /Family Movie Night/ }).click()
  await app.getByRole('button', { name: 'Show 2 tickets' }).click()

  expect(await scanTicket(app, 'Dana')).toBe(codes.dana)
})

test('an unopened ticket shows after an offline restart with an expired access token', async ({
  data,
  family,
  openApp,
}) => {
  const { codes } = await purchaseTickets(data, family)
  const app = await openApp(family.head)
  await waitUntilStored(app, family.head.email)
  await waitUntilStored(app, codes.ava)
  await goOffline(app)
  await replaceTokens(app, { accessToken: await data.createExpiredAccessToken(family.head) })
  await restartApp(app)

  await app.getByRole('button', { name: /^Tickets/ }).click()
  await app.getByRole('button', { name: 'Next', exact: true }).click()

  expect(await scanTicket(app, 'Ava')).toBe(codes.ava)
})

test('a ticket cancelled on another phone disappears at the next sync', async ({
  data,
  family,
  openApp,
}) => {
  const { registrationId } = await purchaseTickets(data, family)
  const app = await openApp(family.head, 'tickets')
  await expect(app.getByRole('img', { name: /QR code/ })).toBeVisible()
  await goOffline(app)
  await data.sendAs(family.head, `POST /registrations/${registrationId}/cancel`)

  await goOnline(app)

  await expect(app.getByRole('button', { name: 'Browse events' })).toBeVisible()
  await expect(app.getByRole('img', { name: /QR code/ })).toHaveCount(0)
})

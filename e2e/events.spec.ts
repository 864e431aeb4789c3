import { expect, test } from './support/fixtures'

test('a free RSVP issues one ticket for each unit of quantity', async ({
  data,
  family,
  openApp,
}) => {
  await data.createEvent({ branch: family.branch })
  const app = await openApp(family.head, 'book/events')

  await app.getByRole('button', { name: /Family Movie Night/ }).click()
  await app.getByRole('button', { name: 'RSVP' }).click()
  await app.getByRole('button', { name: 'Increase Dana' }).click()
  await app.getByRole('button', { name: 'Increase Ava' }).click()
  await app.getByRole('button', { name: 'Increase Ava' }).click()
  await app.getByRole('button', { name: 'Confirm RSVP' }).click()
  await app.getByRole('button', { name: 'Show tickets' }).click()

  await expect(app.getByText('Ticket 1 of 3')).toBeVisible()
})

test('paid tickets are charged to the saved card', async ({ data, family, openApp }) => {
  const event = await data.createEvent({ branch: family.branch, priceCents: 500 })
  await data.createCard({ user: family.head })
  const app = await openApp(family.head, `events/${event.id}`)

  await app.getByRole('button', { name: 'Buy tickets' }).click()
  await app.getByRole('button', { name: 'Increase Dana' }).click()
  await app.getByRole('button', { name: 'Increase Ava' }).click()
  await app.getByRole('button', { name: 'Next' }).click()
  await app.getByRole('button', { name: 'Continue to payment' }).click()
  await app.getByRole('button', { name: 'Pay $10.00' }).click()

  await expect(app.getByText('Your 2 tickets to Family Movie Night are ready.')).toBeVisible()
  expect(await data.sendAs(family.head, 'GET /registrations')).toMatchObject({
    items: [{ status: 'confirmed', paidCents: 1000 }],
  })
})

import { expect, test } from './support/fixtures'
import { createRentalCourt, fillRentalRequest } from './support/rentals'

test.beforeEach(async ({ data, family }) => {
  await createRentalCourt(data, family.branch)
  await data.createCard({ user: family.head })
})

test('a rental is requested at the quoted price with nothing paid', async ({
  data,
  family,
  openApp,
}) => {
  const app = await openApp(family.head, 'book/rentals')
  await fillRentalRequest(app)

  await app.getByRole('button', { name: 'Send request' }).click()
  await app.getByRole('button', { name: 'View request' }).click()

  await expect(app.getByRole('button', { name: 'Withdraw request' })).toBeVisible()
  expect(await data.sendAs(family.head, 'GET /registrations')).toMatchObject({
    items: [
      { status: 'requested', totalCents: 8500, paidCents: 0, rental: { dueOnApprovalCents: 2125 } },
    ],
  })
})

test('the second household to request a slot moves to another time', async ({
  data,
  family,
  openApp,
}) => {
  const otherFamily = await data.createFamily({ branchId: family.branch.id })
  await data.createCard({ user: otherFamily.head })
  const firstApp = await openApp(family.head, 'book/rentals')
  const secondApp = await openApp(otherFamily.head, 'book/rentals')
  await fillRentalRequest(firstApp)
  await fillRentalRequest(secondApp)
  await firstApp.getByRole('button', { name: 'Send request' }).click()
  await expect(firstApp.getByRole('heading', { name: 'Request sent' })).toBeVisible()

  await secondApp.getByRole('button', { name: 'Send request' }).click()
  await secondApp.getByText('Change time').click()
  await secondApp.getByRole('checkbox', { name: '4 PM' }).click()
  await secondApp.getByRole('button', { name: 'Use 4:00 – 5:00 PM' }).click()
  await secondApp.getByRole('button', { name: 'Send request' }).click()

  await expect(secondApp.getByRole('heading', { name: 'Request sent' })).toBeVisible()
})

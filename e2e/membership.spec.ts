import { createFamilyAtNoon } from './support/classes'
import { expect, test } from './support/fixtures'
import { openWithLiveConnection } from './support/liveConnection'

test('a membership in arrears is cancelled in four taps from Home', async ({ data, openApp }) => {
  const { head } = await data.createFamily()
  await data.startDues({ user: head, isOverdue: true })
  const app = await openApp(head)

  await app.getByRole('button', { name: 'Open menu' }).click()
  await app.getByRole('button', { name: 'Membership', exact: true }).click()
  await app.getByRole('button', { name: /^Cancel membership/ }).click()
  await app.getByRole('button', { name: 'Confirm cancellation' }).click()

  await expect(app.getByText(/Your last day is/)).toBeVisible()
})

test('paying overdue dues in the booking sheet allows the booking', async ({ data, openApp }) => {
  const { branch, head } = await createFamilyAtNoon(data)
  await data.createClass({ branch, startsIn: 'PT4H' })
  await data.createCard({ user: head })
  await data.startDues({ user: head, isOverdue: true })
  const app = await openApp(head)
  await app.getByRole('tab', { name: 'Book' }).click()
  await app.getByRole('button', { name: 'Book: Power Cycle' }).click()

  await app.getByRole('button', { name: 'Pay', exact: true }).click()
  await app.getByRole('button', { name: 'Pay $79.00' }).click()
  await app.getByRole('button', { name: 'Done' }).click()
  await app.getByRole('button', { name: 'Book for Dana' }).click()

  await expect(app.getByText('Booked: Dana')).toBeVisible()
})

test("the head's dues payment unblocks the spouse's open sheet", async ({ data, openApp }) => {
  const { adult, branch, head } = await createFamilyAtNoon(data)
  await data.createClass({ branch, startsIn: 'PT4H' })
  await data.createCard({ user: head })
  await data.startDues({ user: head, isOverdue: true })
  const spouseApp = await openApp(adult)
  await openWithLiveConnection(spouseApp, 'book/classes')
  await spouseApp.getByRole('button', { name: 'Book: Power Cycle' }).click()
  await spouseApp
    .getByText(/dues are overdue/i)
    .first()
    .waitFor()
  const headApp = await openApp(head, 'book/classes')
  await headApp.getByRole('button', { name: 'Book: Power Cycle' }).click()

  await headApp.getByRole('button', { name: 'Pay', exact: true }).click()
  await headApp.getByRole('button', { name: 'Pay $79.00' }).click()

  await expect(spouseApp.getByRole('button', { name: 'Book for Marcus' })).toBeEnabled()
  await expect(spouseApp.getByText(/overdue/i)).toHaveCount(0)
})

import { createFamilyAtNoon } from './support/classes'
import { expect, test } from './support/fixtures'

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

import { createFamilyAtNoon } from '../support/classes'
import { expect, test } from '../support/fixtures'

test('a cancellation confirms and notifies the waitlisted member', async ({ data, openApp }) => {
  const { branch, dana, head } = await createFamilyAtNoon(data)
  const waitlistedFamily = await data.createFamily({ branchId: branch.id })
  const offering = await data.createRecord('create_class', {
    branch,
    capacity: 1,
    startsIn: 'PT4H',
  })
  await data.createRecord('create_registration', { offering, persons: [dana] })
  const waitlistEntry = await data.createRecord('create_registration', {
    offering,
    persons: [waitlistedFamily.dana],
    status: 'waitlisted',
  })
  const app = await openApp(head, 'book/classes')

  await app.getByRole('button', { name: 'Cancel: Power Cycle' }).click()
  await app.getByRole('button', { name: 'Cancel for Dana' }).click()
  await app.getByText('Cancelled Power Cycle for Dana.').waitFor()

  const target = `registrations/${waitlistEntry.id}`
  expect(await data.sendAs(waitlistedFamily.head, 'GET /notifications')).toMatchObject({
    items: [{ type: 'waitlist_promoted', target }],
  })
  const waitlistedApp = await openApp(waitlistedFamily.head, target)
  await expect(waitlistedApp.getByText('Confirmed', { exact: true })).toBeVisible()
})

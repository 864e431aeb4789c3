import { createFamilyAtNoon, openMyRegistrations } from '../support/classes'
import { expect, test } from '../support/fixtures'

test('joining the waitlist of a full class shows the position in My registrations', async ({
  data,
  openApp,
}) => {
  const { branch, head } = await createFamilyAtNoon(data)
  const offering = await data.createClass({
    branch,
    capacity: 1,
    startsIn: 'PT4H',
  })
  await data.createRegistration({ offering })
  await data.createRegistration({ offering, status: 'waitlisted' })
  const app = await openApp(head, 'book/classes')

  await app.getByRole('button', { name: 'Join waitlist: Power Cycle' }).click()
  await app.getByRole('button', { name: 'Join waitlist for Dana' }).click()
  await openMyRegistrations(app)

  await expect(app.getByRole('button', { name: /Power Cycle/ })).toContainText('waitlisted #2')
})

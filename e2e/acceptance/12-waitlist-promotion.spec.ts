import { createFamilyAtNoon } from '../support/classes'
import { expect, test } from '../support/fixtures'
import { openWithLiveConnection } from '../support/liveConnection'

test('a cancellation confirms and notifies the waitlisted member', async ({ data, openApp }) => {
  const { branch, dana, head } = await createFamilyAtNoon(data)
  const waitlistedFamily = await data.createFamily({ branchId: branch.id })
  const offering = await data.createClass({
    branch,
    capacity: 1,
    startsIn: 'PT4H',
  })
  await data.createRegistration({ offering, persons: [dana] })
  await data.createRegistration({
    offering,
    persons: [waitlistedFamily.dana],
    status: 'waitlisted',
  })
  const waitlistedApp = await openApp(waitlistedFamily.head)
  await openWithLiveConnection(waitlistedApp, 'notifications')
  await waitlistedApp.getByText(/^News about your bookings/).waitFor()
  const app = await openApp(head, 'book/classes')

  await app.getByRole('button', { name: 'Cancel: Power Cycle' }).click()
  await app.getByRole('button', { name: 'Cancel for Dana' }).click()

  await expect(waitlistedApp.getByText('1 unread')).toBeVisible()
  await waitlistedApp.getByRole('button', { name: "Unread. You're in: Power Cycle" }).click()
  await expect(waitlistedApp.getByText('Confirmed', { exact: true })).toBeVisible()
})

import { expect, test } from './support/fixtures'

test('a usual class is booked in two taps from Home', async ({ data, openApp }) => {
  const { branch, head, dana } = await data.createFamily()
  await data.createWeeklyClass({ branch, pastParticipant: dana })
  const app = await openApp(head)

  await app.getByRole('button', { name: 'Book: Power Cycle' }).click()
  await app.getByRole('button', { name: 'Book for Dana' }).click()

  await expect(app.getByRole('button', { name: /Power Cycle 9:00 AM/ })).toBeVisible()
  await expect(app.getByText('Book again')).toBeHidden()
})

import { createFamilyAtNoon } from './support/classes'
import { expect, test } from './support/fixtures'

test('a class is booked in three taps from Home', async ({ data, openApp }) => {
  const { branch, head } = await createFamilyAtNoon(data)
  await data.createClass({ branch, startsIn: 'PT4H' })
  const app = await openApp(head)

  await app.getByRole('tab', { name: 'Book' }).click()
  await app.getByRole('button', { name: 'Book: Power Cycle' }).click()
  await app.getByRole('button', { name: 'Book for Dana' }).click()

  await expect(app.getByText('Booked: Dana')).toBeVisible()
})

import { signInToBackOffice } from './support/backOffice'
import { expect, test } from './support/fixtures'
import { createRentalCourt, fillRentalRequest } from './support/rentals'

test('a rental approved in the back office is charged once and shows as approved in the app', async ({
  data,
  family,
  openApp,
  page: backOffice,
}) => {
  await createRentalCourt(data, family.branch)
  await data.createCard({ user: family.head })
  const app = await openApp(family.head, 'book/rentals')
  await fillRentalRequest(app)
  await app.getByRole('button', { name: 'Send request' }).click()
  await app.getByRole('button', { name: 'View request' }).click()
  await signInToBackOffice(backOffice, data, family)

  await backOffice.getByRole('link', { name: 'Court 2' }).click()
  await backOffice.getByRole('link', { name: 'Approve rental' }).click()
  await backOffice.getByRole('button', { name: 'Approve rental' }).dblclick()

  await expect(backOffice.getByText('Approved', { exact: true })).toBeVisible()
  await expect(app.getByText('Approved', { exact: true })).toBeVisible()
  await expect(app.getByText('$63.75').first()).toBeVisible()
  expect(await data.listChargedAmounts(family.household.id)).toEqual([2125])
})

import { expect, test } from './support/fixtures'

test('a class on a later day is found and booked from the search', async ({
  data,
  family,
  openApp,
}) => {
  const title = `Dance ${family.branch.id.slice(0, 8)}`
  await data.createClass({ branch: family.branch, title, startsIn: 'P3D' })
  const app = await openApp(family.head, 'book/classes')

  await app.getByRole('button', { name: 'Search' }).click()
  await app.getByRole('searchbox').fill(title)
  await app.getByRole('button', { name: `Book: ${title}` }).click()
  await app.getByRole('button', { name: 'Book for Dana' }).click()

  await expect(app.getByRole('button', { name: `Cancel: ${title}` })).toBeVisible()
})

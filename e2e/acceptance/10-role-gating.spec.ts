import type { Page } from '@playwright/test'

import { expect, test } from '../support/fixtures'

function getStaffTiles(app: Page) {
  return app.getByRole('button', { name: /^(Attendance|Incidents|Tasks|Scan)$/ })
}

test('a member sees no staff tiles', async ({ family, openApp }) => {
  const app = await openApp(family.head)

  await expect(app.getByRole('button', { name: 'Classes', exact: true })).toBeVisible()
  await expect(getStaffTiles(app)).toHaveCount(0)
})

test('a staff user sees the staff tiles and the member tiles', async ({ data, openApp }) => {
  const { head } = await data.createFamily({ role: 'staff' })

  const app = await openApp(head)

  await expect(app.getByRole('button', { name: 'Classes', exact: true })).toBeVisible()
  await expect(getStaffTiles(app)).toHaveCount(4)
})

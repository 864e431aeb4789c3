import type { Page } from '@playwright/test'

import type { Family } from './generated'
import type { TestData } from './TestData'

/** Creates a family at a branch where it is about noon, so a class a few hours ahead is today. */
export async function createFamilyAtNoon(data: TestData): Promise<Family> {
  // Etc/GMT names count hours west of Greenwich.
  const hoursWest = new Date().getUTCHours() - 12
  const timezone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`
  const branch = await data.createBranch({ timezone })
  return data.createFamily({ branchId: branch.id })
}

export async function openMyRegistrations(app: Page): Promise<void> {
  await app.getByRole('tab', { name: 'Schedule', exact: true }).click()
  await app.getByRole('tab', { name: 'My registrations' }).click()
}

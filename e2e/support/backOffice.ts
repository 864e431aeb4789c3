import type { Page } from '@playwright/test'

import type { Family } from './generated'
import type { TestData } from './TestData'

/** Signs `page` in to the back office as a new admin of the family's branch. */
export async function signInToBackOffice(
  page: Page,
  data: TestData,
  family: Family,
): Promise<void> {
  const admin = await data.createBranchAdmin({ branch: family.branch })
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto('/admin/login')
  await page.getByLabel('Email').fill(admin.email)
  await page.getByLabel('Password').fill(family.password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL('**/admin/')
}

import type { Page } from '@playwright/test'

import accounts from '../../dev/accounts.json'
import type { Family } from './generated'
import type { TestData } from './TestData'

/** Signs `page` in to the back office as a new admin of the family's branch. */
export async function signInToBackOffice(
  page: Page,
  data: TestData,
  family: Family,
): Promise<void> {
  const admin = await data.createBranchAdmin({ branch: family.branch })
  await submitSignInForm(page, admin.email, family.password)
}

/** Signs `page` in to the back office as the sample data's admin of all branches. */
export function signInAsSampleAdmin(page: Page): Promise<void> {
  return submitSignInForm(page, accounts.admin.email, accounts.admin.password)
}

async function submitSignInForm(page: Page, email: string, password: string): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto('/admin/login')
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL('**/admin/')
}

import { expect, type Page } from '@playwright/test'
import type { Moment } from 'moment'

/** Fills the fields whose labels are the keys of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).fill(value)
  }
}

export async function addBranch(admin: Page, timezone: string): Promise<void> {
  await admin.goto('/admin/branches/new')
  await fillFields(admin, { Name: 'Lakeview', Address: '12 Shore Drive', Phone: '+1 312 555 0100' })
  await admin.getByLabel('Time zone').selectOption(timezone)
  await admin.getByRole('button', { name: 'Add branch' }).click()
  await expect(admin.getByText('Branch added.')).toBeVisible()
}

export async function addMembershipType(admin: Page): Promise<void> {
  await admin.goto('/admin/membership-types/new')
  await fillFields(admin, { Name: 'Family', 'Most people in a household': '6' })
  await admin.getByRole('button', { name: 'Add membership type' }).click()
  await expect(admin.getByText('Membership type added.')).toBeVisible()
}

async function fillSingleMeeting(admin: Page, day: Moment, start: string, end: string) {
  const date = day.format('YYYY-MM-DD')
  await fillFields(admin, { 'First date': date, 'Last date': date, Starts: start, Ends: end })
  await admin.getByLabel(day.format('ddd'), { exact: true }).check()
}

export async function addClass(admin: Page, day: Moment): Promise<void> {
  await admin.goto('/admin/classes/new')
  await fillFields(admin, { Title: 'Sunset Yoga', Capacity: '12' })
  await admin.getByLabel('Category').selectOption('Mind & body')
  await fillSingleMeeting(admin, day, '18:00', '19:00')
  await admin.getByRole('button', { name: 'Add class' }).click()
  await expect(admin.getByRole('heading', { name: 'Sunset Yoga' })).toBeVisible()
}

export async function addProgram(admin: Page, day: Moment): Promise<void> {
  await admin.goto('/admin/programs/new')
  await fillFields(admin, { Title: 'Pottery Workshop', Capacity: '8', Price: '45' })
  await admin.getByLabel('Category').selectOption('Arts')
  await fillSingleMeeting(admin, day, '10:00', '13:00')
  await admin.getByRole('button', { name: 'Add program' }).click()
  await expect(admin.getByRole('heading', { name: 'Pottery Workshop' })).toBeVisible()
}

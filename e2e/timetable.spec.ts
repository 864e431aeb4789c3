import type { Page } from '@playwright/test'

import { signInToBackOffice } from './support/backOffice'
import { expect, test } from './support/fixtures'

async function openSessionAction(page: Page, title: string, action: string): Promise<void> {
  await page.getByRole('link', { name: 'Calendar', exact: true }).click()
  await page.getByRole('link', { name: 'Sessions', exact: true }).click()
  await page.getByRole('heading', { name: 'Sessions', exact: true }).waitFor()
  await page.getByRole('link', { name: title }).click()
  await page.getByRole('link', { name: action }).click()
}

test.beforeEach(({ page, data, family }) => signInToBackOffice(page, data, family))

test('cancelling a class notifies everyone in it', async ({ page, data, family, openApp }) => {
  const { branch } = family
  const waitlistedFamily = await data.createFamily({ branchId: branch.id })
  const offering = await data.createClass({ branch, capacity: 1 })
  await data.createRegistration({ offering, persons: [family.marcus] })
  await data.createRegistration({
    offering,
    persons: [waitlistedFamily.dana],
    status: 'waitlisted',
  })

  await openSessionAction(page, 'Power Cycle', 'Cancel class')
  await page.getByLabel('Message to members').fill('The studio is flooded.')
  await page.getByRole('button', { name: 'Cancel class' }).click()
  await page.getByText('Class cancelled.').waitFor()

  const message = /has cancelled Power Cycle .* The studio is flooded\./
  const participantApp = await openApp(family.adult, 'notifications')
  await expect(participantApp.getByText(message)).toBeVisible()
  const headApp = await openApp(family.head, 'notifications')
  await expect(headApp.getByText(message)).toBeVisible()
  const waitlistedApp = await openApp(waitlistedFamily.head, 'notifications')
  await expect(waitlistedApp.getByText(message)).toBeVisible()
})

test('a snow day takes five clicks and shows on Home', async ({ page, data, family, openApp }) => {
  const offering = await data.createClass({ branch: family.branch })
  await data.createRegistration({ offering, persons: [family.dana] })

  await page.getByRole('link', { name: 'Calendar', exact: true }).click()
  await page.getByRole('link', { name: 'Next day' }).click()
  await page.getByRole('link', { name: 'Power Cycle' }).waitFor()
  await page.getByRole('link', { name: 'Close the branch' }).click()
  await expect(page.getByLabel('Reason')).toBeFocused()
  await page.keyboard.type('Heavy snow')
  await page.getByRole('button', { name: 'Preview' }).click()
  await page.getByRole('button', { name: 'Close and tell everyone' }).click()
  await page.getByRole('heading', { name: 'Heavy snow' }).waitFor()

  const app = await openApp(family.head)
  await expect(app.getByText('Power Cycle is cancelled for Dana.').first()).toBeVisible()
})

test('a choice question added in the form editor is published', async ({ page }) => {
  await page.goto('/admin/forms/new')
  await page.getByLabel('Title').fill('Camp permission slip')
  await page.getByLabel('Text').fill('Campers walk to nearby parks.')

  await page.getByRole('button', { name: 'Add question' }).click()
  await page.getByLabel('Question', { exact: true }).fill('T-shirt size')
  await page.getByLabel('Answer', { exact: true }).selectOption('One of several choices')
  await page.getByLabel('Choices', { exact: true }).fill('Small\nLarge')
  await page.getByRole('button', { name: 'Add form' }).click()

  await expect(page.getByRole('row', { name: 'T-shirt size' })).toContainText('Small · Large')
})

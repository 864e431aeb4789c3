import { signInAsSampleAdmin } from './support/backOffice'
import { expect, test } from './support/fixtures'

test('a typed message survives a switch to another branch', async ({ page }) => {
  await signInAsSampleAdmin(page)
  await page.goto('/admin/messages/new')
  await page.getByLabel('Message', { exact: true }).fill('The pool opens late.')
  const chips = page.getByRole('navigation', { name: 'Branch' })
  const otherChip = chips.locator('a:not([aria-current])').first()
  const branchName = await otherChip.innerText()

  await otherChip.click()

  await expect(chips.locator('[aria-current]')).toHaveText(branchName)
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('The pool opens late.')
})

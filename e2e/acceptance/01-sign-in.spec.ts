import { expect, test } from '../support/fixtures'
import { openSignInPage, signIn } from '../support/signIn'

test.beforeEach(({ page }) => page.goto('/'))

test("signing in on the hosted page opens Home with the member's name", async ({
  page,
  family,
}) => {
  await signIn(page, { email: family.head.email, password: family.password })

  await expect(page.getByRole('heading', { name: 'Hi, Dana' })).toBeVisible()
})

test('the password field is in the browser and not in the app', async ({ page }) => {
  const signInPage = await openSignInPage(page)

  await expect(signInPage.locator('input[type=password]')).toBeVisible()
  await expect(page.locator('input')).toHaveCount(0)
})

test('closing the browser stays on Welcome', async ({ page }) => {
  const signInPage = await openSignInPage(page)

  await signInPage.close()

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled()
})

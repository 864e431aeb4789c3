import type { Page } from '@playwright/test'

export async function openSignInPage(app: Page): Promise<Page> {
  const popup = app.waitForEvent('popup')
  await app.getByRole('button', { name: 'Sign in' }).click()
  return popup
}

/** Signs in from the Welcome screen through the hosted page. */
export async function signIn(app: Page, account: { email: string; password: string }) {
  const signInPage = await openSignInPage(app)
  await signInPage.getByLabel('Email').fill(account.email)
  await signInPage.getByLabel('Password', { exact: true }).fill(account.password)
  await signInPage.getByRole('button', { name: 'Sign in' }).click()
}

import { expect, type Page } from '@playwright/test'

import { openSignInPage } from '../support/signIn'
import type { Visit } from './Scenario'

/** Walks through sign-in and a password reset for `email`, and yields each page when it shows. */
export async function* visitHostedPages(app: Page, email: string): AsyncGenerator<Visit> {
  await app.goto('/')
  const page = await openSignInPage(app)
  await page.waitForURL(/\/auth\/authorize/)
  yield { name: 'sign-in', page }

  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill('incorrect-password')
  await pressAndLoad(page, 'button', 'Sign in')
  yield { name: 'sign-in-rejected', page }

  await pressAndLoad(page, 'link', 'Forgot your password?')
  yield { name: 'forgot-password', page }

  await page.getByLabel('Email').fill(email)
  await pressAndLoad(page, 'button', 'Send link')
  yield { name: 'reset-requested', page }

  await expect.poll(() => findResetPath(page, email)).toBeDefined()
  await page.goto(String(await findResetPath(page, email)))
  yield { name: 'choose-password', page }

  await page.getByLabel('New password', { exact: true }).fill('a-new-long-password')
  await pressAndLoad(page, 'button', 'Save password')
  yield { name: 'password-saved', page }

  await page.goto('/auth/password?token=expired')
  yield { name: 'invalid-link', page }

  await page.goto('/auth/authorize')
  yield { name: 'invalid-request', page }
}

async function pressAndLoad(page: Page, role: 'button' | 'link', name: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.getByRole(role, { name }).click()])
}

async function findResetPath(page: Page, recipient: string): Promise<string | undefined> {
  const response = await page.request.get('/dev/mail', { params: { recipient } })
  return (await response.text()).match(/\/auth\/password\?token=[\w.-]+/)?.[0]
}

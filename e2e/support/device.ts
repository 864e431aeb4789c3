import type { Page } from '@playwright/test'

export async function goOffline(page: Page): Promise<void> {
  // A phone has the app installed, so the preview's own files must load without a network.
  await page.route(
    ({ pathname }) => pathname === '/' || pathname.startsWith('/assets/'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  )
  await page.context().setOffline(true)
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false)
}

/** Starts the app again at Home, with only what it has stored. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/')
}

export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  )
}

export async function replaceTokens(page: Page, replacements: object): Promise<void> {
  await page.evaluate((values) => {
    const tokens = JSON.parse(localStorage['keychain:tokens'])
    localStorage['keychain:tokens'] = JSON.stringify({ ...tokens, ...values })
  }, replacements)
}

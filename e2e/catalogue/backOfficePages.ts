import { expect, type Page } from '@playwright/test'

import accounts from '../../dev/accounts.json'
import type { Visit } from './Scenario'

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g

/** Follows the back office's links from its sign-in page, and yields one page of each kind. */
export async function* visitBackOfficePages(page: Page): AsyncGenerator<Visit> {
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto('/admin/login')
  yield { name: '/admin/login', page }

  await page.getByLabel('Email').fill(accounts.admin.email)
  await page.getByLabel('Password').fill(accounts.admin.password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL('**/admin/')

  // Iteration over a Map includes the entries that are added meanwhile.
  const urlsByKind = new Map([['/admin/', page.url()]])
  for (const [kind, url] of urlsByKind) {
    if (await isDownload(page, url)) continue
    await page.goto(url)
    yield { name: kind, page }
    for (const link of await listLinks(page)) {
      const linkKind = new URL(link).pathname.replace(UUID_PATTERN, ':id')
      if (!urlsByKind.has(linkKind)) urlsByKind.set(linkKind, link)
    }
  }
}

async function isDownload(page: Page, url: string): Promise<boolean> {
  const response = await page.request.get(url)
  await expect(response).toBeOK()
  return !response.headers()['content-type'].startsWith('text/html')
}

function listLinks(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.links]
      .map(({ href }) => href)
      .filter((href) => href.startsWith(`${location.origin}/admin/`)),
  )
}

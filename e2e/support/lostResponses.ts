import type { Page } from '@playwright/test'

const isLookup = ({ pathname }: URL) => pathname.startsWith('/outcomes/')

/** Lets each POST to `path` reach the server and drops its response. Look-ups fail as well. */
export async function dropResponse(page: Page, path: string): Promise<void> {
  await page.route(isLookup, (route) => route.fulfill({ status: 504 }))
  await page.route(
    ({ pathname }) => pathname === path,
    async (route, request) => {
      if (request.method() !== 'POST') return route.fallback()
      await route.fetch()
      return route.fulfill({ status: 504 })
    },
  )
}

export function allowLookups(page: Page): Promise<void> {
  return page.unroute(isLookup)
}

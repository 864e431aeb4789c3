import { visitBackOfficePages } from '../catalogue/backOfficePages'
import { visitHostedPages } from '../catalogue/hostedPages'
import { expect, test } from '../support/fixtures'
import { collectFindings } from './collectFindings'
import { findViolations } from './findViolations'

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme })

    test('the hosted pages have no serious axe finding', async ({ family, page }) => {
      const visits = visitHostedPages(page, family.head.email)

      expect(await collectFindings(visits, findViolations)).toEqual([])
    })
  })
}

test('the back office pages have no serious axe finding', async ({ page }) => {
  test.setTimeout(1_200_000)

  expect(await collectFindings(visitBackOfficePages(page), findViolations)).toEqual([])
})

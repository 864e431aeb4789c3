import { readFileSync } from 'node:fs'

import type { Page } from '@playwright/test'
import type axe from 'axe-core'

declare global {
  interface Window {
    axe: typeof axe
  }
}

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8')

async function loadAxe(page: Page): Promise<void> {
  await page.evaluate(AXE_SOURCE)
  // The page's later documents then get axe without another transfer.
  await page.addInitScript(AXE_SOURCE)
}

/** Returns a line for each serious or critical axe finding, by default from all of axe's rules. */
export async function findViolations(page: Page, options: axe.RunOptions = {}): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await loadAxe(page)

  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({
      ...runOptions,
      resultTypes: ['violations'],
      selectors: false,
    })
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      )
  }, options)
}

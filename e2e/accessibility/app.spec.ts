import { expect, test } from '../catalogue/fixtures'
import type { Phone } from '../catalogue/Phone'
import { scenarios } from '../catalogue/scenarios'
import { collectFindings } from './collectFindings'
import { findClippedText } from './findClippedText'
import { findViolations } from './findViolations'

/** A phone's Modal takes no label, and its scroll views need no focus to scroll. */
const BROWSER_ONLY_RULES = {
  'aria-dialog-name': { enabled: false },
  'scrollable-region-focusable': { enabled: false },
}

/** Runs axe in light and dark, and checks the layout at 200% text. */
async function auditView(phone: Phone): Promise<string[]> {
  const lightViolations = await findViolations(phone.page, { rules: BROWSER_ONLY_RULES })
  await phone.setDisplay({ colorScheme: 'dark' })
  // The themes differ only in color.
  const darkViolations = await findViolations(phone.page, { runOnly: 'color-contrast' })
  await phone.setDisplay({ fontScale: 2 })
  const clippedTexts = await findClippedText(phone.page)
  await phone.setDisplay()
  return [
    ...lightViolations,
    ...darkViolations.map((violation) => `dark ${violation}`),
    ...clippedTexts.map((text) => `clipped at 200%: ${text}`),
  ]
}

test.slow()

for (const scenario of scenarios) {
  test(`the ${scenario.name} views have no accessibility finding`, async ({
    phone,
    visitViews,
  }) => {
    const findings = await collectFindings(visitViews(scenario), () => auditView(phone))

    expect(findings).toEqual([])
  })
}

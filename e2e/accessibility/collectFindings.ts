import type { Page } from '@playwright/test'

import type { Visit } from '../catalogue/Scenario'

/** Audits each of `visits` and prefixes its findings with its name. */
export async function collectFindings(
  visits: AsyncIterable<Visit>,
  auditPage: (page: Page) => Promise<string[]>,
): Promise<string[]> {
  const findings: string[] = []
  for await (const { name, page } of visits) {
    if ((await auditPage(page)).length === 0) continue
    // A snackbar has low contrast while it fades, so a finding must occur in two audits.
    findings.push(...(await auditPage(page)).map((finding) => `${name}: ${finding}`))
  }
  return findings
}

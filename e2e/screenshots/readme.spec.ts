import { readFileSync } from 'node:fs'

import { test } from '../catalogue/fixtures'
import { scenarios } from '../catalogue/scenarios'

/** Maps a scenario's name to the name of its view in the strip. */
const STRIP_VIEWS: Record<string, string> = {
  home: 'member',
  classes: 'tomorrow',
  programs: 'list',
  branch: 'timelines',
  roster: 'marked',
}

const STRIP_STYLE = `
  body { display: inline-flex; gap: 28px; margin: 0 }
  img { width: 390px; border: 8px solid #2f3438; border-radius: 48px }`

const getCapturePath = (scenarioName: string) => `screenshots/readme/${scenarioName}.png`

test.describe.configure({ mode: 'serial' })

for (const scenario of scenarios.filter(({ name }) => name in STRIP_VIEWS)) {
  test(`readme ${scenario.name}`, async ({ visitViews }) => {
    for await (const { name, page } of visitViews(scenario)) {
      if (name !== STRIP_VIEWS[scenario.name]) continue
      await page.screenshot({ path: getCapturePath(scenario.name) })
      break
    }
  })
}

test('readme strip', async ({ page }) => {
  const images = Object.keys(STRIP_VIEWS).map(
    (name) => `<img src="data:image/png;base64,${readFileSync(getCapturePath(name), 'base64')}">`,
  )
  await page.setContent(`<!doctype html><style>${STRIP_STYLE}</style>${images.join('')}`)
  await page.screenshot({ path: getCapturePath('screens'), fullPage: true, omitBackground: true })
})

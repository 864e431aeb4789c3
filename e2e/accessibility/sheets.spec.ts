import type { Page } from '@playwright/test'

import { expect, test as baseTest } from '../support/fixtures'

/** Exceeds the number of controls in the sheet, so that focus wraps around. */
const KEY_PRESS_COUNT = 12

const test = baseTest.extend<{ app: Page }>({
  async app({ family, openApp }, provide) {
    const app = await openApp(family.head, 'settings')
    await app.getByRole('button', { name: /^Appearance/ }).press('Enter')
    await app.getByRole('dialog').waitFor()
    await provide(app)
  },
})

async function countFocusEscapes(app: Page, key: string): Promise<number> {
  let escapeCount = 0
  for (let index = 0; index < KEY_PRESS_COUNT; index++) {
    await app.keyboard.press(key)
    escapeCount += await app.locator('#root :focus').count()
  }
  return escapeCount
}

for (const key of ['Tab', 'Shift+Tab']) {
  test(`${key} keeps focus inside an open sheet`, async ({ app }) => {
    expect(await countFocusEscapes(app, key)).toBe(0)
    await expect(app.getByRole('dialog').locator(':focus')).toHaveCount(1)
  })
}

test('closing a sheet returns focus to the control that opened it', async ({ app }) => {
  await app.keyboard.press('Escape')

  await expect(app.getByRole('button', { name: /^Appearance/ })).toBeFocused()
})

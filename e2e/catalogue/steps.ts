import type { Locator, Page } from '@playwright/test'

import type { Step } from './Scenario'

type Role = Parameters<Page['getByRole']>[0]
type Name = string | RegExp

/** Searches the top sheet or, when none is open, the screen. */
async function findControl(page: Page, role: Role, name: Name): Promise<Locator> {
  const sheets = await page.getByRole('dialog').all()
  return (sheets.at(-1) ?? page).getByRole(role, { name, exact: true }).first()
}

export function pressControl(role: Role, name: Name): Step {
  return async (page) => (await findControl(page, role, name)).click()
}

export function pressButton(name: Name): Step {
  return pressControl('button', name)
}

export function fillField(name: Name, text: string): Step {
  return async (page) => (await findControl(page, 'textbox', name)).fill(text)
}

export function waitForText(text: Name): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor()
}

export function openSheet(buttonName: Name): Step {
  return async (page) => {
    await pressButton(buttonName)(page)
    await page.getByRole('dialog').waitFor()
  }
}

export async function waitForSheetToClose(page: Page): Promise<void> {
  await page.getByRole('dialog').waitFor({ state: 'detached' })
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButton('Close')(page)
  await waitForSheetToClose(page)
}

export const goBack = pressButton(/^(Back|Close)$/)

/** Answers the photo picker with a capture of the current screen. */
export async function attachPhoto(page: Page): Promise<void> {
  const buffer = await page.screenshot()
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton('Photos')(page)
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer })
}

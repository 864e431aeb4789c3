import type { Locator, Page } from '@playwright/test'

export type Tap = (control: Locator) => Promise<void>

const SIGNATURES = [
  { name: 'Ava', hasQuestion: false },
  { name: 'Ava', hasQuestion: true },
  { name: 'Theo', hasQuestion: false },
  { name: 'Theo', hasQuestion: true },
]

export function getButton(app: Page, name: string | RegExp): Locator {
  return app.getByRole('button', { name, exact: true })
}

/** In the grid of `data.createCamp`, chooses both children for the first six weeks. */
export async function selectSixWeeks(app: Page, tap: Tap): Promise<void> {
  for (const number of [1, 2, 3, 4, 5, 6])
    await tap(getButton(app, new RegExp(`\\d ?Week ${number}`)))
}

/** Signs the camp's two forms for both children, and confirms their health details. */
export async function completeCampForms(app: Page, tap: Tap): Promise<void> {
  await tap(getButton(app, /^Liability waiver for Ava/))
  for (const { name, hasQuestion } of SIGNATURES) {
    if (hasQuestion) await tap(app.getByRole('radio', { name: 'Yes' }))
    await tap(app.getByRole('checkbox', { name: `on behalf of ${name}` }))
    const nameField = app.getByLabel('Your full name')
    if ((await nameField.inputValue()) === '') {
      await tap(nameField)
      await nameField.fill('Dana Whitfield')
    }
    await tap(getButton(app, 'Sign'))
  }
  await app.getByRole('dialog').waitFor({ state: 'detached' })
  await tap(getButton(app, 'Next'))
  await tap(getButton(app, 'Confirm'))
}

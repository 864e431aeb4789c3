import type { Page } from '@playwright/test'

import type { HouseholdResponse } from '../src/api/generated'
import { expect, test } from './support/fixtures'

async function pickDate(app: Page, label: RegExp, date: string): Promise<void> {
  await app.getByRole('button', { name: label }).click()
  await app.getByTestId('date-time-input').fill(date)
  await app.keyboard.press('Enter')
}

const TIME_ZONES = [
  { timezoneId: 'America/Los_Angeles', utcOffsetHours: -8 },
  { timezoneId: 'Pacific/Auckland', utcOffsetHours: 13 },
]

for (const { timezoneId, utcOffsetHours } of TIME_ZONES) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId })

    test('a date of birth reads back unchanged', async ({ data, family, openApp }) => {
      const app = await openApp(family.head, 'family')
      expect(await app.evaluate(() => new Date(2019, 0, 1).getTimezoneOffset() / -60)).toBe(
        utcOffsetHours,
      )
      await app.getByRole('button', { name: 'Add a person' }).click()
      await app.getByRole('textbox', { name: 'First name' }).fill('Nora')
      await pickDate(app, /^Date of birth/, '2019-01-01')

      await app.getByRole('button', { name: 'Save' }).click()
      await app.getByRole('button', { name: /^Nora Whitfield/ }).click()

      await expect(app.getByText('Born Jan 1, 2019')).toBeVisible()
      const { persons } = await data.sendAs<HouseholdResponse>(family.head, 'GET /household')
      expect(persons.at(-1)?.dateOfBirth).toBe('2019-01-01')
    })
  })
}

test('an uploaded photo opens from its immunization record', async ({ family, openApp }) => {
  const app = await openApp(family.head, `family/${family.ava.id}`)
  await app.getByRole('button', { name: /^Immunizations/ }).click()
  await app.getByRole('button', { name: 'Add a record' }).click()
  await app.getByRole('textbox', { name: 'Vaccine' }).fill('MMR')
  await pickDate(app, /^Date given/, family.ava.dateOfBirth)
  const buffer = await app.screenshot({
    clip: { x: 0, y: 0, width: 120, height: 80 },
    scale: 'css',
  })
  const fileChooser = app.waitForEvent('filechooser')
  await app.getByRole('button', { name: 'Photos' }).click()
  await (await fileChooser).setFiles({ name: 'card.png', mimeType: 'image/png', buffer })

  await app.getByRole('button', { name: 'Save' }).click()
  await app.getByRole('button', { name: /^MMR/ }).click()
  await app.getByRole('button', { name: 'View Photo' }).click()

  await expect(app.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 120)
})

import type { HealthRecordResponse } from '../../src/api/generated'
import { expect, test } from '../support/fixtures'

test('a 501-character allergy note shows an error and is not saved', async ({
  data,
  family,
  openApp,
}) => {
  const app = await openApp(family.head, 'family')
  await app.getByRole('button', { name: /^Ava Whitfield/ }).click()
  await app.getByRole('button', { name: /^Allergies/ }).click()
  const allergyInput = app.getByRole('textbox', { name: 'Allergy 1' })

  await allergyInput.fill('x'.repeat(501))
  await app.getByRole('button', { name: 'Save' }).click()

  await expect(allergyInput).toBeFocused()
  await expect(app.getByRole('alert')).toHaveText('Use 500 characters or fewer.')
  const record = await data.sendAs<HealthRecordResponse>(
    family.head,
    `GET /persons/${family.ava.id}/health`,
  )
  expect(record).toMatchObject({ allergies: [], updatedAt: null })
})

test('an allergy note of 500 code points is saved', async ({ family, openApp }) => {
  const note = '🥜'.repeat(500)
  const app = await openApp(family.head, `family/${family.ava.id}`)
  await app.getByRole('button', { name: /^Allergies/ }).click()

  await app.getByRole('textbox', { name: 'Allergy 1' }).fill(note)
  await app.getByRole('button', { name: 'Save' }).click()

  await expect(app.getByRole('button', { name: /^Allergies/ })).toContainText(note)
})

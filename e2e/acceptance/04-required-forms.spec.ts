import { expect, test } from '../support/fixtures'
import { openWizard, selectParticipants } from '../support/programs'

test('Next with an unsigned waiver blocks the step and highlights the waiver', async ({
  data,
  family,
  openApp,
}) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRequiredForm({ offering })
  const app = await openApp(family.head, 'book/programs')
  await openWizard(app)
  await selectParticipants(app, ['Ava'])

  await app.getByRole('button', { name: 'Next' }).click()

  await expect(app.getByRole('button', { name: 'Liability waiver for Ava' })).toContainText(
    'Sign this form to continue.',
  )
  await expect(app.getByText('Step 2 of 5')).toBeVisible()
})

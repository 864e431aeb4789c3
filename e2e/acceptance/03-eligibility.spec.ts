import { expect, test } from '../support/fixtures'
import { openWizard } from '../support/programs'

test('a child aged 5 is disabled with an age reason in a program for ages 6–12', async ({
  data,
  family,
  openApp,
}) => {
  await data.createProgram({ branch: family.branch, minAge: 6, maxAge: 12 })
  const app = await openApp(family.head, 'book/programs')

  await openWizard(app)

  const theoRow = app.getByRole('checkbox', { name: 'Theo' })
  await expect(theoRow).toBeDisabled()
  await expect(theoRow).toContainText(/Will be 5 on .*This is for ages 6–12\./)
})

import { expect, test } from '../support/fixtures'
import { confirmHealth, openWizard, selectParticipants } from '../support/programs'

test('two participants at 4,000 cents each give a total of 80.00', async ({
  data,
  family,
  openApp,
}) => {
  await data.createProgram({ branch: family.branch, priceCents: 4000 })
  const app = await openApp(family.head, 'book/programs')
  await openWizard(app)

  await selectParticipants(app, ['Ava', 'Theo'])
  await confirmHealth(app)

  await expect(app.getByRole('group', { name: 'Total' })).toContainText('$80.00')
})

import { expect, test } from './support/fixtures'

test("a volunteer's report reaches the branch's staff with its photo", async ({
  data,
  openApp,
}) => {
  const { branch, head: volunteer } = await data.createFamily({ role: 'volunteer' })
  const { head: staff } = await data.createFamily({ role: 'staff', branchId: branch.id })
  await data.createStaffedOccurrence({ branch, assignees: [volunteer] })
  const app = await openApp(volunteer, 'incidents')
  await app.getByRole('button', { name: 'Report an incident' }).click()
  await app.getByRole('radio', { name: 'Injury' }).click()
  await app.getByRole('button', { name: /^Session/ }).click()
  await app.getByRole('radio', { name: /Swim Lessons 3/ }).click()
  await app.getByRole('textbox', { name: 'Location' }).fill('Pool deck')
  await app.getByRole('textbox', { name: 'What happened' }).fill('Ben scraped his knee.')
  const buffer = await app.screenshot({ clip: { x: 0, y: 0, width: 90, height: 60 }, scale: 'css' })
  const fileChooser = app.waitForEvent('filechooser')
  await app.getByRole('button', { name: 'Camera' }).click()
  await (await fileChooser).setFiles({ name: 'deck.png', mimeType: 'image/png', buffer })
  await app.getByText('deck.png').waitFor()

  await app.getByRole('button', { name: 'Submit report' }).click()
  await app.getByText('Report sent').waitFor()

  const staffApp = await openApp(staff, 'incidents')
  await staffApp.getByRole('button', { name: /Ben scraped his knee/ }).click()
  await staffApp.getByRole('button', { name: 'View Photo 1' }).click()
  await expect(staffApp.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 90)
})

test('a completed task moves to the Completed tab', async ({ data, openApp }) => {
  const { head: staff } = await data.createFamily({ role: 'staff' })
  await data.createTask({ assignee: staff, itemTexts: ['Front desk'] })
  const app = await openApp(staff)
  await app.getByRole('button', { name: 'Tasks' }).click()
  await app.getByRole('button', { name: /Restock the first aid kits/ }).click()

  await app.getByRole('checkbox', { name: 'Front desk' }).click()
  await app.getByRole('button', { name: 'Mark complete' }).click()
  await app.getByText('Task completed').waitFor()

  await app.getByRole('button', { name: 'Back' }).click()
  await app.getByRole('tab', { name: 'Completed' }).click()
  await expect(app.getByRole('button', { name: /Restock/ })).toContainText('1 of 1 done')
})

test('a ticket scanned twice is admitted once', async ({ data, family, openApp }) => {
  const { head: staff } = await data.createFamily({ role: 'staff', branchId: family.branch.id })
  const event = await data.createEvent({ branch: family.branch, startsIn: 'PT0S' })
  const registration = await data.createRegistration({
    offering: event,
    persons: [family.ava],
  })
  const ticket = await data.createTicket({ registration, person: family.ava })
  const app = await openApp(staff, 'scanner')
  await app.getByRole('button', { name: /Family Movie Night/ }).click()
  const camera = app.getByLabel('Simulated scan')
  await camera.fill(ticket.code)
  await camera.press('Enter')
  await app.getByRole('heading', { name: 'Admitted', exact: true }).waitFor()

  // An immediate repeat would count as the same code still being in view.
  await app.clock.setSystemTime(Date.now() + 60_000)
  await camera.fill(ticket.code)
  await camera.press('Enter')

  await expect(app.getByRole('heading', { name: 'Already scanned' })).toBeVisible()
  await expect(app.getByText('1 of 1 admitted').last()).toBeVisible()
})

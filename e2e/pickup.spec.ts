import { expect, test } from './support/attendance'
import { goOffline, goOnline } from './support/device'

test('a pickup recorded offline notifies the household', async ({ data, family, rosterApp }) => {
  await goOffline(rosterApp)
  await rosterApp.getByRole('button', { name: /^Ava Whitfield/ }).click()
  await rosterApp.getByRole('button', { name: 'Record pickup' }).click()
  await rosterApp.getByRole('radio', { name: /^Dana Whitfield/ }).click()
  await rosterApp.getByRole('button', { name: 'Confirm pickup' }).click()

  await goOnline(rosterApp)

  await expect(rosterApp.getByText(/Released by/)).toBeVisible()
  expect(await data.sendAs(family.head, 'GET /notifications')).toMatchObject({
    items: [{ title: 'Dana Whitfield picked up Ava' }],
  })
})

test('siblings are released in three taps', async ({ rosterApp }) => {
  await rosterApp.getByRole('button', { name: 'Mark rest present' }).click()
  await rosterApp.getByRole('tab', { name: 'Here now' }).click()

  await rosterApp.getByRole('button', { name: 'Pick up: Ava Whitfield' }).click()
  await rosterApp.getByRole('radio', { name: /^Dana Whitfield/ }).click()
  await rosterApp.getByRole('button', { name: 'Confirm 2 pickups' }).click()

  await expect(rosterApp.getByLabel('Picked up: 2')).toBeVisible()
})

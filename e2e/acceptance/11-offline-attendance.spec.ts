import type { Page } from '@playwright/test'

import type { RosterResponse } from '../../src/api/generated'
import { expect, test } from '../support/attendance'
import { goOffline, goOnline, restartApp } from '../support/device'

const THREE_PRESENT_MARKS = ['present', 'present', 'present']

async function markThreePresentOffline(app: Page) {
  await goOffline(app)
  await app.getByRole('radio', { name: 'Present: Ava Whitfield' }).click()
  await app.getByRole('radio', { name: 'Present: Marcus Whitfield' }).click()
  await app.getByRole('radio', { name: 'Present: Theo Whitfield' }).click()
  await expect(app.getByText('Offline. 3 marks will sync when you reconnect.')).toBeVisible()
}

async function reconnectAndSync(app: Page) {
  const response = app.waitForResponse('**/attendance')
  await goOnline(app)
  return response
}

function listMarks(roster: RosterResponse) {
  return roster.attendance.map(({ mark }) => mark)
}

test('three marks taken offline reach the server', async ({ rosterApp, getRoster }) => {
  await markThreePresentOffline(rosterApp)

  await reconnectAndSync(rosterApp)

  expect(listMarks(await getRoster())).toEqual(THREE_PRESENT_MARKS)
})

test('the marks survive a restart while offline', async ({ rosterApp, getRoster }) => {
  await markThreePresentOffline(rosterApp)
  await restartApp(rosterApp)
  await expect(rosterApp.getByRole('tab', { name: 'Home' })).toBeVisible()

  await reconnectAndSync(rosterApp)

  expect(listMarks(await getRoster())).toEqual(THREE_PRESENT_MARKS)
})

test('the marks are stored once when the first sync response is lost', async ({
  rosterApp,
  getRoster,
}) => {
  await markThreePresentOffline(rosterApp)
  let rosterAfterLostResponse: RosterResponse | undefined
  await rosterApp.route(
    '**/attendance',
    async (route) => {
      await route.fetch()
      rosterAfterLostResponse = await getRoster()
      await route.abort('connectionreset')
    },
    { times: 1 },
  )

  await reconnectAndSync(rosterApp)

  const roster = await getRoster()
  expect(listMarks(roster)).toEqual(THREE_PRESENT_MARKS)
  expect(roster).toEqual(rosterAfterLostResponse)
})

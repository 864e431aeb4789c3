import type { Page } from '@playwright/test'

import type { BranchRecord } from './generated'
import type { TestData } from './TestData'

const DAY_MS = 24 * 60 * 60 * 1000

/** Creates Court 2 at $35 an hour. It opens one day a week, so its next free day is wholly free. */
export async function createRentalCourt(data: TestData, branch: BranchRecord) {
  const space = await data.createSpace({ branch, name: 'Court 2', type: 'court' })
  const isoWeekday = new Date(Date.now() + 4 * DAY_MS).getUTCDay() || 7
  await data.createRentalTerms({ space, weekdays: [isoWeekday] })
  await data.createExtra({ space, name: 'Scoreboard', priceCents: 1500 })
  return space
}

/** From the Rentals list, opens the slots of Court 2's next free day. */
async function openCourtSlots(app: Page): Promise<void> {
  await app.getByRole('button', { name: /^Court 2/ }).click()
  await app.getByRole('button', { name: /^Next free day/ }).click()
}

/** From the Rentals list, fills in a request for Court 2 from 2 to 4 PM with the scoreboard. */
export async function fillRentalRequest(app: Page): Promise<void> {
  await openCourtSlots(app)
  await app.getByRole('checkbox', { name: '2 PM', exact: true }).click()
  await app.getByRole('checkbox', { name: '3 PM' }).click()
  await app.getByRole('button', { name: 'Continue' }).click()
  await app.getByRole('textbox', { name: "What's it for?" }).fill('Pickup basketball')
  await app.getByRole('textbox', { name: 'How many people?' }).fill('10')
  await app.getByRole('checkbox', { name: /Scoreboard/ }).click()
}

import type { Page } from '@playwright/test'

import type { RosterResponse } from '../../src/api/generated'
import { expect, test as baseTest } from './fixtures'
import type { UserRecord } from './generated'

type Fixtures = {
  volunteer: UserRecord
  /** A session in progress, assigned to `volunteer`, with all of `family` on its roster. */
  session: { id: string }
  /** The volunteer's app, showing the roster with Ava's health alert. */
  rosterApp: Page
  getRoster(): Promise<RosterResponse>
}

export { expect }

export const test = baseTest.extend<Fixtures>({
  volunteer: async ({ data, family: { branch } }, provide) =>
    provide(await data.createStaffUser({ branch, role: 'volunteer' })),

  async session({ data, family: { branch, dana, marcus, ava, theo }, volunteer }, provide) {
    await data.createHealthRecord({ person: ava, allergies: ['Peanuts'] })
    await provide(
      await data.createStaffedOccurrence({
        branch,
        assignees: [volunteer],
        persons: [dana, marcus, ava, theo],
      }),
    )
  },

  async rosterApp({ openApp, session, volunteer }, provide) {
    const app = await openApp(volunteer, `attendance/${session.id}`)
    await expect(app.getByText('Peanuts')).toBeVisible()
    await provide(app)
  },

  getRoster: ({ data, session, volunteer }, provide) =>
    provide(() => data.sendAs(volunteer, `GET /sessions/${session.id}/roster`)),
})

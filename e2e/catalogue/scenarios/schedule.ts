import type { Scenario, Step } from '../Scenario'
import { signInAsNewFamily, signInAsSample } from '../setUps'
import { closeSheet, goBack, openSheet, pressButton, pressControl } from '../steps'

const STORAGE_KEY = 'asyncStorage:offline:upcomingRegistrations'
const SYNC_PATH = /^\/sync$/

/** The profile stays stored, so the screen at `target` shows while `GET /sync` is in flight. */
function restartWithoutRegistrations(target: string): Step {
  return async (page) => {
    await page.waitForFunction((key) => key in localStorage, STORAGE_KEY)
    await page.evaluate((key) => localStorage.removeItem(key), STORAGE_KEY)
    await page.goto(`/${target}`)
    await page.getByRole('button').first().waitFor()
  }
}

export const scheduleScenarios: Scenario[] = [
  {
    name: 'schedule',
    setUp: signInAsSample('householdHead', 'schedule/schedule'),
    views: [{ name: 'list', route: 'Schedule' }],
  },
  {
    name: 'registrations',
    setUp: signInAsSample('householdHead', 'schedule/registrations'),
    views: [
      { name: 'upcoming', route: 'Schedule' },
      { name: 'offer', route: 'RegistrationDetail', steps: [pressButton(/Pottery for Kids/)] },
      { name: 'program', steps: [goBack, pressButton(/Swim Lessons 3/)] },
      { name: 'rental', steps: [goBack, pressButton(/Party Room.*Requested/)] },
      { name: 'cancel', steps: [openSheet('Withdraw request')] },
      { name: 'event', steps: [closeSheet, goBack, pressButton(/Family Movie Night/)] },
      { name: 'tickets', route: 'Tickets', steps: [pressButton(/^Show \d tickets/)] },
      { name: 'past', steps: [goBack, goBack, pressControl('radio', 'Past')] },
    ],
  },
  {
    name: 'tickets',
    setUp: signInAsSample('householdHead', 'tickets'),
    views: [{ name: 'upcoming', route: 'UpcomingTickets' }],
  },
  {
    name: 'unstored-registrations',
    setUp: signInAsSample('householdHead', ''),
    views: [
      { name: 'launch' },
      ...Object.entries({
        home: '',
        schedule: 'schedule/schedule',
        registrations: 'schedule/registrations',
        tickets: 'tickets',
      }).map(([name, target]) => ({
        name,
        steps: [restartWithoutRegistrations(target)],
        requestPath: SYNC_PATH,
      })),
    ],
  },
  {
    name: 'calendar-sync',
    setUp: signInAsNewFamily('calendar-sync'),
    views: [
      { name: 'off', route: 'CalendarSubscription', requestPath: /^\/calendar-subscription$/ },
      { name: 'on', steps: [pressButton('Create my private link')] },
      { name: 'revoke', steps: [openSheet(/^Turn off/)] },
    ],
  },
]

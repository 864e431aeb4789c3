import type { Page } from '@playwright/test'

import { createFamilyAtNoon } from '../../support/classes'
import type { Scenario } from '../Scenario'
import { signInAsSample } from '../setUps'
import {
  attachPhoto,
  closeSheet,
  fillField,
  goBack,
  openSheet,
  pressButton,
  pressControl,
  waitForText,
} from '../steps'

function getSecondsPastHour(): number {
  return Math.floor(Date.now() / 1000) % 3600
}

async function markFirstPersons(page: Page): Promise<void> {
  for (const [index, name] of ['Present', 'Present', 'Late'].entries()) {
    await page.getByRole('radio', { name }).nth(index).click()
  }
}

async function rejectLaterMarks(page: Page): Promise<void> {
  await page.route('**/attendance', (route, request) => {
    const rejections = request.postDataJSON().marks.map(({ clientId }: { clientId: string }) => ({
      clientId,
      code: 'not_on_roster',
      message: 'This person is no longer on the roster.',
    }))
    return route.fulfill({ json: { attendance: [], rejections } })
  })
}

async function scanUnknownCode(page: Page): Promise<void> {
  await page.getByLabel('Simulated scan').fill('unknown')
  await page.keyboard.press('Enter')
}

export const staffScenarios: Scenario[] = [
  {
    name: 'staff',
    setUp: signInAsSample('staff', ''),
    views: [
      { name: 'home', requestPath: /^\/sync$/ },
      { name: 'menu', steps: [pressButton('Open menu')] },
    ],
  },
  {
    name: 'attendance',
    setUp: signInAsSample('staff', 'attendance'),
    views: [{ name: 'sessions', route: 'Attendance', requestPath: /^\/sessions$/ }],
  },
  {
    name: 'roster',
    async setUp(data) {
      const { branch, household, ava } = await createFamilyAtNoon(data)
      const user = await data.createStaffUser({ branch })
      await data.createHealthRecord({ person: ava, allergies: ['Peanuts'] })
      const persons = [ava]
      for (const name of ['Ben Castillo', 'Chloe Lin', 'Dev Patel', 'Eli Novak', 'Finn Doyle']) {
        const [firstName, lastName] = name.split(' ')
        persons.push(await data.createChild({ household, firstName, lastName }))
      }
      for (const person of persons) await data.createContact({ person })
      const { id } = await data.createStaffedOccurrence({
        branch,
        assignees: [user],
        persons,
        startsIn: `-PT${getSecondsPastHour()}S`,
      })
      return { user, target: `attendance/${id}` }
    },
    views: [
      { name: 'unmarked', route: 'Roster', requestPath: /^\/sessions/ },
      { name: 'marked', route: 'Roster', steps: [markFirstPersons] },
      { name: 'submit', steps: [openSheet('Submit attendance')] },
      {
        name: 'safety-sheet',
        route: 'SafetySheet',
        steps: [closeSheet, pressButton(/^Ava Whitfield/)],
      },
      { name: 'pickup', steps: [openSheet('Record pickup')] },
      {
        name: 'rejected-marks',
        steps: [
          closeSheet,
          goBack,
          rejectLaterMarks,
          pressControl('radio', /Absent/),
          openSheet('Review'),
        ],
      },
    ],
  },
  {
    name: 'incidents',
    setUp: signInAsSample('staff', 'incidents'),
    views: [
      { name: 'list', route: 'Incidents', requestPath: /^\/incidents$/ },
      {
        name: 'detail',
        route: 'IncidentDetail',
        steps: [pressButton(/Injury/)],
        requestPath: /^\/incidents\//,
      },
      { name: 'follow-up', steps: [openSheet('Add note or change status')] },
      {
        name: 'report',
        route: 'IncidentReport',
        steps: [closeSheet, goBack, pressButton('Report an incident')],
      },
      { name: 'session', steps: [openSheet(/^Session/)] },
      { name: 'photo', steps: [closeSheet, attachPhoto, openSheet('View photo.png')] },
      {
        name: 'discard',
        steps: [closeSheet, fillField('Location', 'Pool deck'), openSheet('Discard report')],
      },
    ],
  },
  {
    name: 'tasks',
    setUp: signInAsSample('staff', 'tasks'),
    views: [
      { name: 'list', route: 'Tasks', requestPath: /^\/tasks$/ },
      {
        name: 'detail',
        route: 'TaskDetail',
        steps: [pressButton(/Restock the first aid kits/)],
        requestPath: /^\/tasks\//,
      },
      { name: 'complete', steps: [openSheet('Mark complete')] },
    ],
  },
  {
    name: 'card-scanner',
    setUp: signInAsSample('staff', 'card-scanner'),
    views: [
      { name: 'camera', route: 'CardScanner' },
      { name: 'unknown', steps: [scanUnknownCode, waitForText('Not a member card')] },
    ],
  },
  {
    name: 'scanner',
    async setUp(data) {
      const { branch, ava } = await createFamilyAtNoon(data)
      const offering = await data.createEvent({ branch, startsIn: 'PT0S' })
      const registration = await data.createRegistration({
        offering,
        persons: [ava],
      })
      await data.createTicket({ registration, person: ava })
      return { user: await data.createStaffUser({ branch }), target: 'scanner' }
    },
    views: [
      { name: 'events', route: 'ScannerEvents', requestPath: /^\/scanner\/events$/ },
      {
        name: 'camera',
        route: 'Scanner',
        steps: [pressButton(/Family Movie Night/)],
        requestPath: /^\/scanner\/events\//,
      },
      { name: 'rejected', steps: [scanUnknownCode, waitForText('Not a ticket')] },
      { name: 'search', steps: [pressControl('tab', 'Find by name')] },
      { name: 'admitted', steps: [pressButton(/^Admit Ava/)] },
      {
        name: 'no-match',
        steps: [fillField("Ticket holder's name", 'Zed'), waitForText('No ticket found')],
      },
    ],
  },
]

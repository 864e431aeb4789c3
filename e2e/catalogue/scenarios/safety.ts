import { createFamilyAtNoon } from '../../support/classes'
import type { TestData } from '../../support/TestData'
import type { Scenario } from '../Scenario'
import {
  closeSheet,
  fillField,
  goBack,
  openSheet,
  pressButton,
  pressControl,
  waitForText,
} from '../steps'

async function createCampDay(data: TestData) {
  const family = await createFamilyAtNoon(data)
  const { branch, ava } = family
  const staff = await data.createStaffUser({ branch })
  const occurrence = await data.createStaffedOccurrence({
    branch,
    assignees: [staff],
    persons: [ava],
  })
  await data.createPickupRestriction({ person: ava, isFromDesk: true })
  return { ...family, staff, occurrence }
}

export const safetyScenarios: Scenario[] = [
  {
    name: 'safety-sheet',
    async setUp(data) {
      const { ava, staff, occurrence } = await createCampDay(data)
      const medications = [{ name: 'Albuterol', dose: '2 puffs' }]
      await data.createHealthRecord({ person: ava, allergies: ['Peanuts, severe'], medications })
      await data.createContact({ person: ava, isPickup: true })
      return { user: staff, target: `attendance/${occurrence.id}/${ava.id}` }
    },
    views: [
      { name: 'alerts', route: 'SafetySheet' },
      {
        name: 'dose-logged',
        steps: [
          openSheet('Log dose of Albuterol'),
          pressButton('Log this dose'),
          waitForText('Dose logged'),
        ],
      },
      { name: 'log-dose', route: 'SafetySheet', steps: [openSheet('Log dose of Albuterol')] },
      { name: 'retract-dose', steps: [closeSheet, openSheet(/^Correct Albuterol/)] },
    ],
  },
  {
    name: 'safety-contacts',
    async setUp(data) {
      const { head: user, ava } = await createCampDay(data)
      await data.createPickupRestriction({ person: ava, name: 'Lee Park' })
      await data.createContact({ person: ava, isPickup: true })
      return { user, target: `family/${ava.id}` }
    },
    views: [
      { name: 'do-not-release', route: 'Restrictions', steps: [pressButton(/^Do not release/)] },
      { name: 'add-name', route: 'RestrictionForm', steps: [pressButton('Add a name')] },
      { name: 'pickups', steps: [goBack, goBack, pressButton(/^Authorized pickups/)] },
      { name: 'add-contact', steps: [pressButton('Add a contact')] },
    ],
  },
  {
    name: 'safety-guardian',
    async setUp(data) {
      const { head: user, ava, staff } = await createCampDay(data)
      await data.createGuardianSummary({ person: ava, reporter: staff })
      return { user, target: '' }
    },
    views: [
      { name: 'home', steps: [waitForText('Add a phone number')] },
      { name: 'phone', steps: [openSheet('Add your number')] },
      {
        name: 'summary',
        route: 'GuardianSummary',
        steps: [closeSheet, pressButton('Read the report')],
        requestPath: /^\/guardian-summaries\//,
      },
    ],
  },
  {
    name: 'safety-incident',
    async setUp(data) {
      const { staff } = await createCampDay(data)
      return { user: staff, target: 'incidents/new' }
    },
    views: [
      {
        name: 'people',
        steps: [
          pressControl('radio', 'Injury'),
          fillField('Location', 'Pool deck'),
          fillField('What happened', 'Ava slipped by the steps and scraped her knee.'),
          openSheet(/^Session/),
          pressControl('radio', /Swim Lessons/),
          openSheet(/^Participants involved/),
          pressControl('checkbox', 'Ava Whitfield'),
        ],
      },
      {
        name: 'summary',
        steps: [pressButton('Done'), pressButton('Submit report'), openSheet(/^Send guardians/)],
      },
      { name: 'sent', steps: [pressButton('Send summary'), waitForText('Summary sent')] },
    ],
  },
]

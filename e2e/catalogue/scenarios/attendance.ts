import { createFamilyAtNoon } from '../../support/classes'
import type { TestData } from '../../support/TestData'
import type { Scenario } from '../Scenario'
import { closeSheet, fillField, openSheet, pressButton, pressControl, waitForText } from '../steps'

const CAMPER_NAMES = [
  'Ben Castillo',
  'Chloe Lin',
  'Dev Patel',
  'Eli Novak',
  'Finn Doyle',
  'Imani Reed',
  'Kai Tanaka',
  'Lena Ortiz',
  'Milo Grant',
]

/** Creates a one-hour camp at which all but the last child are marked present. */
async function createCamp(data: TestData, startsIn: string) {
  const family = await createFamilyAtNoon(data)
  const { branch, ava, theo } = family
  const user = await data.createStaffUser({ branch })
  const offering = await data.createProgram({ branch, title: 'Day Camp', startsIn })
  const { id: sessionId } = await data.createStaffAssignment({ offering, user })
  const registration = await data.createRegistration({ offering, persons: [ava, theo] })
  await data.createHealthRecord({ person: ava, allergies: ['Peanuts'] })
  const { household } = await data.createFamily({ branchId: branch.id })
  const persons = []
  for (const name of CAMPER_NAMES) {
    const [firstName, lastName] = name.split(' ')
    persons.push(await data.createChild({ household, firstName, lastName }))
  }
  await data.createRegistration({ offering, persons })
  const marks = [ava, theo, ...persons.slice(0, -1)].map(({ id: personId }) => ({
    clientId: crypto.randomUUID(),
    sessionId,
    personId,
    mark: 'present',
    takenAt: new Date().toISOString(),
  }))
  await data.sendAs(user, 'POST /attendance', { marks })
  return { family, registration, sessionId, user }
}

export const attendanceScenarios: Scenario[] = [
  {
    name: 'shift',
    async setUp(data) {
      const { family, user } = await createCamp(data, '-PT20M')
      await data.createStaffedOccurrence({
        branch: family.branch,
        assignees: [user],
        persons: [family.ava],
        startsIn: 'PT3H',
      })
      return { user, target: '' }
    },
    views: [
      { name: 'home', steps: [waitForText(/10 here/)] },
      { name: 'attendance', steps: [pressButton('Roster: Day Camp')] },
      {
        name: 'history',
        steps: [pressControl('radio', 'Present: Ava Whitfield'), waitForText(/M · Dana/)],
      },
      { name: 'health', steps: [closeSheet, pressControl('tab', 'Health')] },
      { name: 'here-now', steps: [pressControl('tab', 'Here now')] },
      { name: 'message', steps: [openSheet('Message families')] },
      {
        name: 'siblings',
        steps: [closeSheet, openSheet('Pick up: Ava Whitfield'), pressControl('radio', /^Dana/)],
      },
      { name: 'stop', steps: [pressButton('Someone else'), waitForText("Don't release Ava")] },
      {
        name: 'already-left',
        steps: [pressButton('Ava has already left'), waitForText('Record and alert')],
      },
    ],
  },
  {
    name: 'shift-ended',
    async setUp(data) {
      const { family, sessionId, user } = await createCamp(data, '-PT80M')
      const pickup = {
        clientId: crypto.randomUUID(),
        sessionId,
        personId: family.theo.id,
        mark: 'present',
        takenAt: new Date().toISOString(),
        pickupAdultName: 'Victor Hale',
      }
      await data.sendAs(user, 'POST /attendance', { marks: [pickup] })
      return { user, target: `attendance/${sessionId}` }
    },
    views: [{ name: 'overdue', steps: [waitForText('Peanuts')] }],
  },
  {
    name: 'shift-class',
    async setUp(data) {
      const { branch, dana, marcus } = await createFamilyAtNoon(data)
      const user = await data.createStaffUser({ branch })
      const offering = await data.createClass({ branch, capacity: 1, startsIn: '-PT5M' })
      const { id } = await data.createStaffAssignment({ offering, user })
      await data.createRegistration({ offering, persons: [dana] })
      await data.createRegistration({ offering, persons: [marcus], status: 'waitlisted' })
      return { user, target: `attendance/${id}` }
    },
    views: [
      { name: 'waitlist' },
      { name: 'no-show', steps: [openSheet('Give spot: Marcus Whitfield')] },
      {
        name: 'walk-in',
        steps: [
          closeSheet,
          openSheet(/^Add a walk-in/),
          fillField('Name or member number', 'Castillo'),
          waitForText(/Card ending/),
        ],
      },
    ],
  },
  {
    name: 'child-day',
    async setUp(data) {
      const { family, registration, sessionId, user } = await createCamp(data, '-PT20M')
      const text = "It's raining, so pickup is at the Main Gym."
      await data.sendAs(user, `POST /sessions/${sessionId}/messages`, { text })
      return { user: family.head, target: `registrations/${registration.id}/days/${family.ava.id}` }
    },
    views: [
      { name: 'here', route: 'ParticipantDay', requestPath: /\/day$/ },
      {
        name: 'absence',
        steps: [openSheet(/^Report an absence/), pressControl('checkbox', /^Today/)],
      },
    ],
  },
]

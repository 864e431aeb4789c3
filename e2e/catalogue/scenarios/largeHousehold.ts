import type { Scenario } from '../Scenario'
import { createLargeHousehold } from '../setUps'
import { closeSheet, goBack, openSheet, pressButton, pressControl } from '../steps'

const LONG_TITLE = 'Intergenerational Synchronized Swimming and Water Confidence'

export const largeHouseholdScenarios: Scenario[] = [
  {
    name: 'large-household',
    async setUp(data) {
      const { branch, persons, user } = await createLargeHousehold(data)
      const program = await data.createProgram({ branch, title: LONG_TITLE })
      await data.createRegistration({ offering: program, persons })
      const event = await data.createEvent({ branch })
      const registration = await data.createRegistration({
        offering: event,
        persons,
      })
      for (const person of persons) await data.createTicket({ registration, person })
      await data.createOpenInvoice({
        user,
        description: LONG_TITLE,
        amountCents: 1_234_550,
      })
      return { user, target: '' }
    },
    views: [
      { name: 'home' },
      { name: 'menu', steps: [pressButton('Open menu')] },
      { name: 'member-cards', steps: [pressButton('Member cards')] },
      { name: 'financials', steps: [goBack, pressControl('tab', 'Financials')] },
      { name: 'family', steps: [pressControl('tab', 'Family')] },
      { name: 'person', steps: [pressButton(/^Anastasia-Rose/)] },
      { name: 'schedule', steps: [pressControl('tab', 'Schedule')] },
      {
        name: 'registration',
        steps: [pressControl('tab', 'My registrations'), pressButton(/Intergenerational/)],
      },
      { name: 'withdraw', steps: [openSheet('Withdraw Anastasia-Rose')] },
      {
        name: 'tickets',
        steps: [
          closeSheet,
          goBack,
          pressButton(/Family Movie Night/),
          pressButton('Show 8 tickets'),
        ],
      },
    ],
  },
  {
    name: 'large-household-class',
    async setUp(data) {
      const { branch, user } = await createLargeHousehold(data)
      const { id } = await data.createClass({ branch, title: LONG_TITLE })
      return { user, target: `classes/${id}` }
    },
    views: [{ name: 'detail' }, { name: 'book', steps: [openSheet('Book')] }],
  },
  {
    name: 'large-household-roster',
    async setUp(data) {
      const { branch, persons } = await createLargeHousehold(data)
      const user = await data.createStaffUser({ branch })
      const { id } = await data.createStaffedOccurrence({
        branch,
        assignees: [user],
        persons,
        title: LONG_TITLE,
      })
      return { user, target: `attendance/${id}` }
    },
    views: [{ name: 'unmarked' }],
  },
]

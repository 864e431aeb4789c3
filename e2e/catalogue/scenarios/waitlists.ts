import type { Scenario } from '../Scenario'
import { closeSheet, openSheet, pressButton, pressControl, waitForText } from '../steps'

export const waitlistScenarios: Scenario[] = [
  {
    name: 'partial-offer',
    async setUp(data) {
      const { branch, head, household, ava, theo } = await data.createFamily()
      const offering = await data.createProgram({ branch, capacity: 1 })
      const { id } = await data.createRegistration({
        offering,
        persons: [ava, theo],
        status: 'waitlisted',
      })
      await data.expireHolds(household.id)
      return { user: head, target: `registrations/${id}` }
    },
    views: [
      { name: 'detail', steps: [waitForText('Spot offered')] },
      { name: 'decline', steps: [openSheet('Keep waiting')] },
      {
        name: 'choose',
        steps: [closeSheet, pressButton('Choose who takes it'), pressControl('checkbox', /Theo/)],
      },
    ],
  },
  {
    name: 'late-promotion',
    async setUp(data) {
      const { branch, head, household, dana } = await data.createFamily()
      const offering = await data.createClass({ branch, startsIn: 'PT1H' })
      await data.createRegistration({
        offering,
        persons: [dana],
        status: 'waitlisted',
      })
      await data.expireHolds(household.id)
      return { user: head, target: `classes/${offering.id}` }
    },
    views: [
      { name: 'detail', steps: [waitForText('Your bookings')] },
      { name: 'decline', steps: [openSheet('Decline')] },
    ],
  },
  {
    name: 'backup-booking',
    async setUp(data) {
      const { branch, head, dana } = await data.createFamily()
      const offering = await data.createClass({
        branch,
        capacity: 0,
        startsIn: 'PT1H',
      })
      await data.createRegistration({
        offering,
        persons: [dana],
        status: 'waitlisted',
      })
      const backup = await data.createClass({
        branch,
        title: 'Rhythm Ride',
        startsIn: 'PT1H',
      })
      return { user: head, target: `classes/${backup.id}` }
    },
    views: [
      { name: 'warnings', steps: [openSheet('Book'), waitForText(/is on the waitlist for/)] },
    ],
  },
]

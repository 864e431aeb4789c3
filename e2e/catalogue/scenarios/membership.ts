import type { Scenario } from '../Scenario'
import { createLargeHousehold, signInAsSample } from '../setUps'
import { closeSheet, openSheet, pressButton, waitForText } from '../steps'

export const membershipScenarios: Scenario[] = [
  {
    name: 'membership',
    setUp: signInAsSample('householdHead', 'membership'),
    views: [
      { name: 'overview', route: 'Membership', requestPath: /^\/membership$/ },
      { name: 'change-type', steps: [openSheet(/^Change membership/)] },
      {
        name: 'hold',
        steps: [closeSheet, openSheet(/^Put on hold/)],
        requestPath: /^\/membership\/preview$/,
      },
    ],
  },
  {
    name: 'membership-arrears',
    async setUp(data) {
      const { branch, persons, user } = await createLargeHousehold(data)
      const offering = await data.createClass({ branch, startsIn: 'P40D' })
      await data.createRegistration({ offering, persons: [persons[0]] })
      await data.startDues({ user, isOverdue: true })
      return { user, target: 'membership' }
    },
    views: [
      {
        name: 'cancel',
        steps: [openSheet(/^Cancel membership/), waitForText('Will be cancelled')],
      },
      {
        name: 'cancelled',
        steps: [pressButton('Confirm cancellation'), waitForText(/Your last day is/)],
      },
    ],
  },
]

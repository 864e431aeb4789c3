import type { Scenario } from '../Scenario'
import { pressButton, pressControl, waitForText } from '../steps'

export const timetableScenarios: Scenario[] = [
  {
    name: 'snow-day',
    async setUp(data) {
      const { branch, head, ava } = await data.createFamily()
      const offering = await data.createClass({ branch, title: 'Swim Lessons 3' })
      await data.createRegistration({ offering, persons: [ava] })
      await data.createClosure({ offering })
      return { user: head, target: '' }
    },
    views: [
      { name: 'home', steps: [waitForText('Heavy snow')] },
      {
        name: 'closure',
        route: 'Closure',
        steps: [pressButton('Details'), waitForText('Your plans')],
      },
    ],
  },
  {
    name: 'lane-rental',
    async setUp(data) {
      const { branch, head } = await data.createFamily()
      const space = await data.createSpace({
        branch,
        name: 'Lap Pool',
        type: 'pool',
        sectionCount: 6,
        sectionUnit: 'lane',
      })
      await data.createRentalTerms({
        space,
        hourlyCents: 6000,
        sectionHourlyCents: 1200,
        isApprovedInstantly: true,
      })
      return { user: head, target: `spaces/${space.id}` }
    },
    views: [{ name: 'space', steps: [pressControl('radio', '2 lanes')] }],
  },
]

import { createFamilyAtNoon } from '../../support/classes'
import type { Scenario, Step } from '../Scenario'
import { closeSheet, openSheet, pressButton, waitForText } from '../steps'

function scrollToText(text: RegExp): Step {
  return (page) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'start' }))
}

export const branchScenarios: Scenario[] = [
  {
    name: 'branch',
    async setUp(data) {
      return { user: await data.getSampleUser('householdHead'), target: 'branches' }
    },
    views: [
      { name: 'timelines', route: 'Branch', requestPath: /\/availability/ },
      { name: 'hours', steps: [openSheet('All hours')] },
      { name: 'space', steps: [closeSheet, pressButton(/^Lap Pool/), scrollToText(/^Lap Pool/)] },
      { name: 'busyness', steps: [scrollToText(/^Usually /)] },
      { name: 'free-text-hours', steps: [pressButton(/^Lakeview/), waitForText(/^Mon–Fri/)] },
    ],
  },
  {
    name: 'closed-branch',
    async setUp(data) {
      const { branch, head } = await data.createFamily()
      await data.createClosure({ offering: await data.createClass({ branch, startsIn: 'PT0S' }) })
      return { user: head, target: 'branches' }
    },
    views: [{ name: 'closed', steps: [waitForText('Closed on this day')] }],
  },
  {
    name: 'closed-holiday',
    async setUp(data) {
      const { branch, head } = await data.createFamily()
      await data.createHoliday({ branch, isClosed: true })
      return { user: head, target: 'branches' }
    },
    views: [{ name: 'closed', steps: [waitForText('Founders Day')] }],
  },
  {
    name: 'branch-notices',
    async setUp(data) {
      const { branch, head } = await createFamilyAtNoon(data)
      const offering = await data.createClass({ branch, startsIn: 'PT0S' })
      await data.createClosure({ offering, isWholeDay: false })
      await data.createHoliday({ branch })
      return { user: head, target: 'branches' }
    },
    views: [{ name: 'notices', steps: [waitForText(/hasn't listed its spaces/)] }],
  },
]

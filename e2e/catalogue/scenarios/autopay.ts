import type { TestData } from '../../support/TestData'
import type { Scenario } from '../Scenario'
import { closeSheet, goBack, openSheet, pressButton, pressControl } from '../steps'

async function createFamilyWithCampBalance(data: TestData) {
  const { head } = await data.createFamily()
  await data.createCampBalance({ user: head })
  await data.createCard({ user: head, number: '5555555555554444' })
  return { user: head, target: 'financials' }
}

export const autopayScenarios: Scenario[] = [
  {
    name: 'autopay',
    setUp: createFamilyWithCampBalance,
    views: [
      { name: 'cards', steps: [pressControl('tab', 'Cards')] },
      { name: 'remove-card', steps: [openSheet(/^Remove Visa/)] },
      {
        name: 'plans',
        route: 'Autopay',
        steps: [closeSheet, pressButton(/^Autopay/)],
        requestPath: /^\/autopay$/,
      },
      { name: 'consent', steps: [openSheet(/^Autopay is off/)] },
      { name: 'change', steps: [closeSheet, openSheet(/^Autopay is on/)] },
      { name: 'invoice', steps: [closeSheet, pressButton(/^Summer Day Camp, week 1/)] },
      {
        name: 'documents',
        route: 'Documents',
        steps: [goBack, goBack, pressControl('tab', 'Payments'), pressButton(/^Statements/)],
      },
      { name: 'statement', steps: [openSheet(/childcare statement/)] },
    ],
  },
]

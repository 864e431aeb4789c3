import { completeCampForms } from '../../support/camps'
import type { TestData } from '../../support/TestData'
import type { Scenario, Step } from '../Scenario'
import { signInAsSample } from '../setUps'
import {
  closeSheet,
  goBack,
  openSheet,
  pressButton,
  pressControl,
  waitForSheetToClose,
  waitForText,
} from '../steps'

async function createCamp(data: TestData, opensIn?: string) {
  const { branch, head: user } = await data.createFamily()
  await data.createCard({ user })
  const { id } = await data.createCamp({ branch, opensIn })
  return { user, target: `program-groups/${id}` }
}

const twoWeeks = [pressButton(/\d ?Week 1/), pressButton(/\d ?Week 2/)]
const completeForms: Step = (page) => completeCampForms(page, (control) => control.click())

export const orderScenarios: Scenario[] = [
  {
    name: 'lesson-grid',
    setUp: signInAsSample('householdHead', 'book/programs'),
    views: [
      {
        name: 'group',
        route: 'ProgramGroup',
        steps: [pressButton(/Swim Lessons.*6 times/)],
        requestPath: /^\/program-groups\//,
      },
      { name: 'grid', steps: [pressButton('Register'), pressButton(/M ?Minnows/)] },
    ],
  },
  {
    name: 'camp-order',
    setUp: (data) => createCamp(data),
    views: [
      {
        name: 'extras',
        steps: [
          pressButton('Register'),
          ...twoWeeks,
          pressButton('Hold my spots'),
          completeForms,
          openSheet('Add extras'),
          pressControl('checkbox', /^Ava/),
        ],
      },
      { name: 'review', steps: [pressButton('Save'), waitForSheetToClose] },
      { name: 'promo-code', steps: [openSheet('Add a promo code')] },
      { name: 'add-program', steps: [closeSheet, openSheet('Add another program')] },
      {
        name: 'deposit',
        steps: [
          closeSheet,
          pressButton('Continue to payment'),
          pressControl('checkbox', /^Save my card/),
        ],
      },
      { name: 'confirmation', steps: [pressButton(/^Pay \$/), waitForText("You're in!")] },
      {
        name: 'registration',
        steps: [pressButton('View registrations'), pressButton(/Camp: Week 1/)],
      },
      { name: 'signed-forms', route: 'SignedForms', steps: [pressButton('Signed forms')] },
      { name: 'signed-form', steps: [openSheet(/^Permission slip for Ava/)] },
      {
        name: 'transfer',
        route: 'Transfer',
        steps: [closeSheet, goBack, pressButton(/^Move Ava/), pressControl('radio', /Week 3/)],
      },
      {
        name: 'transferred',
        steps: [pressButton('Move Ava'), waitForText('Ava is now in')],
      },
    ],
  },
  {
    name: 'camp-plan',
    setUp: (data) => createCamp(data, 'P2D'),
    views: [
      { name: 'group' },
      {
        name: 'saved',
        steps: [
          pressButton('Plan your weeks'),
          ...twoWeeks,
          pressButton('Save my plan'),
          completeForms,
          waitForText('Your plan is ready'),
        ],
      },
    ],
  },
]

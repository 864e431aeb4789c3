import { allowLookups, dropResponse } from '../../support/lostResponses'
import type { Scenario } from '../Scenario'
import { closeSheet, fillField, openSheet, pressButton, pressControl, waitForText } from '../steps'

export const lostResponseScenarios: Scenario[] = [
  {
    name: 'lost-payment',
    async setUp(data) {
      const { head: user } = await data.createFamily()
      await data.createCard({ user })
      await data.createOpenInvoice({ user, description: 'Swim Lessons 3', amountCents: 4500 })
      return { user, target: 'financials' }
    },
    views: [
      {
        name: 'checking',
        steps: [
          (page) => dropResponse(page, '/payments'),
          openSheet('Pay'),
          pressControl('radio', 'Other amount'),
          fillField('Amount to pay', '20'),
          pressButton('Pay $20.00'),
          waitForText('Checking whether this went through'),
        ],
      },
      { name: 'balance', steps: [closeSheet] },
      { name: 'reopened', steps: [openSheet('Pay')] },
      { name: 'report', steps: [closeSheet, allowLookups, waitForText('It went through')] },
    ],
  },
]

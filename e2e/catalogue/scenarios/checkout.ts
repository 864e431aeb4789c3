import { CARD_NUMBERS } from '../../support/cards'
import { createRentalCourt } from '../../support/rentals'
import type { TestData } from '../../support/TestData'
import type { Scenario } from '../Scenario'
import { signInAsNewFamily, signInAsSample } from '../setUps'
import {
  closeSheet,
  fillField,
  openSheet,
  pressButton,
  pressControl,
  waitForSheetToClose,
  waitForText,
} from '../steps'

const signatureSteps = [
  pressControl('checkbox', /I have read and agree/),
  fillField(/^Your full name/, 'Dana Whitfield'),
  pressButton('Sign'),
]

/** Creates a hold that is ready to be paid with a saved card. */
async function createPayableHold(data: TestData, cardNumber: string) {
  const { branch, household, head: user, ava } = await data.createFamily()
  await data.createCard({ user, number: cardNumber })
  const offering = await data.createProgram({ branch })
  const { id } = await data.createHold({ offering, user, persons: [ava] })
  return { household, user, target: `registrations/${id}/checkout` }
}

const paymentSteps = [pressButton('Continue to payment'), pressButton(/^Pay \$/)]

export const checkoutScenarios: Scenario[] = [
  {
    name: 'wizard',
    setUp: signInAsNewFamily('book/programs'),
    views: [
      {
        name: 'participants',
        route: 'CheckoutStart',
        steps: [pressButton(/Water Safety/), pressButton('Register')],
        requestPath: /\/eligibility$/,
      },
      {
        name: 'forms',
        steps: [pressControl('checkbox', /^Ava/), pressButton('Next'), waitForText('Step 2 of 5')],
      },
      { name: 'form', steps: [openSheet(/^Participation waiver/)] },
      { name: 'form-invalid', steps: [pressButton('Sign')] },
      {
        name: 'health',
        steps: [
          pressControl('radio', 'Yes'),
          ...signatureSteps,
          waitForText('How well can they swim'),
          pressControl('radio', 'Can swim a length'),
          ...signatureSteps,
          waitForSheetToClose,
          pressButton('Next'),
        ],
      },
      {
        name: 'review',
        route: 'Checkout',
        steps: [pressButton('Confirm'), waitForText('Step 4 of 5')],
      },
      { name: 'payment', steps: [pressButton('Continue to payment')] },
      { name: 'confirmation', steps: [pressButton(/^Pay \$/), waitForText("You're in!")] },
    ],
  },
  {
    name: 'declined-card',
    setUp: (data) => createPayableHold(data, CARD_NUMBERS.declined),
    views: [{ name: 'payment', steps: [...paymentSteps, waitForText('declined')] }],
  },
  {
    name: 'pending-payment',
    setUp: (data) => createPayableHold(data, CARD_NUMBERS.timeout),
    views: [{ name: 'payment', steps: [...paymentSteps, waitForText('Confirming your payment')] }],
  },
  {
    name: 'expired-hold',
    async setUp(data) {
      const hold = await createPayableHold(data, CARD_NUMBERS.success)
      await data.expireHolds(hold.household.id)
      return hold
    },
    views: [{ name: 'draft' }],
  },
  {
    name: 'ticket-purchase',
    setUp: signInAsNewFamily('book/events'),
    views: [
      {
        name: 'quantities',
        steps: [pressButton(/Family Movie Night/), pressButton('Buy tickets')],
      },
      { name: 'total', steps: [pressButton('Increase Ava'), pressButton('Increase Theo')] },
    ],
  },
  {
    name: 'spaces',
    setUp: signInAsSample('householdHead', 'book/rentals'),
    views: [
      { name: 'list', route: 'Book', requestPath: /^\/spaces$/ },
      { name: 'branch-filter', steps: [openSheet(/^Branch/)] },
      {
        name: 'detail',
        route: 'Space',
        steps: [closeSheet, pressButton(/^Court 2/)],
        requestPath: /^\/spaces\//,
      },
    ],
  },
  {
    name: 'rental',
    async setUp(data) {
      const { branch, head } = await data.createFamily()
      await data.createCard({ user: head })
      const { id } = await createRentalCourt(data, branch)
      return { user: head, target: `spaces/${id}` }
    },
    views: [
      { name: 'closed-day' },
      {
        name: 'slots',
        steps: [
          pressButton(/^Next free day/),
          pressControl('checkbox', '2 PM'),
          pressControl('checkbox', '3 PM'),
        ],
      },
      { name: 'request', route: 'RentalRequest', steps: [pressButton('Continue')] },
      { name: 'change-time', steps: [openSheet(/^Change/)] },
      {
        name: 'confirmation',
        steps: [
          closeSheet,
          fillField(/^What's it for/, 'Pickup basketball'),
          fillField(/^How many people/, '10'),
          pressButton('Send request'),
          waitForText('Request sent'),
        ],
      },
    ],
  },
]

import { CARD_NUMBERS, fillCardForm } from '../../support/cards'
import type { Scenario, Step } from '../Scenario'
import { signInAsSample } from '../setUps'
import {
  closeSheet,
  fillField,
  goBack,
  openSheet,
  pressButton,
  pressControl,
  waitForText,
} from '../steps'

/** Stores another adult's allergy just before the form's own request arrives. */
const saveCompetingAllergy: Step = (page) =>
  page.route(/\/persons\/.+\/health$/, async (route) => {
    const headers = { ...route.request().headers(), 'idempotency-key': crypto.randomUUID() }
    await route.fetch({ headers, postData: { allergies: ['Peanuts, hives'] } })
    await route.fallback()
  })

const denyAccessToPerson: Step = (page) =>
  page.route(/\/persons\/[^/]+$/, (route) =>
    route.fallback({
      url: route
        .request()
        .url()
        .replace(/[^/]+$/, crypto.randomUUID()),
    }),
  )

export const householdScenarios: Scenario[] = [
  {
    name: 'family',
    setUp: signInAsSample('householdHead', 'family'),
    views: [
      { name: 'list', route: 'Family', requestPath: /^\/household$/ },
      { name: 'adult', steps: [pressButton(/^Marcus/)] },
      { name: 'add-person', route: 'PersonForm', steps: [goBack, pressButton('Add a person')] },
      { name: 'add-person-invalid', steps: [fillField('First name', 'Nora'), pressButton('Save')] },
      { name: 'discard', steps: [openSheet(/^(Back|Close)$/)] },
    ],
  },
  {
    name: 'person',
    setUp: signInAsSample('householdHead', 'family'),
    views: [
      { name: 'child', route: 'Person', steps: [pressButton(/^Ava/)], requestPath: /^\/persons\// },
      { name: 'allergies', route: 'HealthForm', steps: [pressButton(/^Allergies/)] },
      { name: 'medications', steps: [goBack, pressButton(/^Medications/)] },
      { name: 'conditions', steps: [goBack, pressButton(/^Conditions/)] },
      { name: 'contacts', route: 'Contacts', steps: [goBack, pressButton(/^Emergency contacts/)] },
      { name: 'contact', route: 'ContactForm', steps: [pressButton(/^Edit June/)] },
      { name: 'remove-contact', steps: [openSheet('Remove contact')] },
      {
        name: 'immunizations',
        route: 'Immunizations',
        steps: [closeSheet, goBack, goBack, pressButton(/^Immunizations/)],
      },
      { name: 'immunization', route: 'ImmunizationForm', steps: [pressButton(/File/)] },
    ],
  },
  {
    name: 'concurrent-edit',
    async setUp(data) {
      const { head } = await data.createFamily()
      return { user: head, target: 'family' }
    },
    views: [
      {
        name: 'merged',
        steps: [
          pressButton(/^Ava/),
          pressButton(/^Allergies/),
          fillField('Allergy 1', 'Bee stings'),
          saveCompetingAllergy,
          pressButton('Save'),
          waitForText('Someone else just changed this'),
        ],
      },
      {
        name: 'denied',
        steps: [
          openSheet(/^(Back|Close)$/),
          pressButton('Discard'),
          denyAccessToPerson,
          pressButton(/^Medications/),
          waitForText("This isn't available"),
        ],
      },
    ],
  },
  {
    name: 'financials',
    setUp: signInAsSample('householdHead', 'financials'),
    views: [
      { name: 'invoices', route: 'Financials', requestPath: /^\/(invoices|balance)$/ },
      { name: 'payments', steps: [pressControl('tab', 'Payments')], requestPath: /^\/payments$/ },
      { name: 'cards', steps: [pressControl('tab', 'Cards')], requestPath: /^\/cards$/ },
      { name: 'add-card', steps: [openSheet(/^Add a card/)] },
      { name: 'remove-card', steps: [closeSheet, openSheet(/^Remove Mastercard/)] },
      { name: 'pay', steps: [closeSheet, openSheet(/^Pay/)] },
      {
        name: 'invoice',
        route: 'InvoiceDetail',
        steps: [closeSheet, pressControl('tab', 'Invoices'), pressButton(/Family Movie Night/)],
        requestPath: /^\/invoices\//,
      },
    ],
  },
  {
    name: 'payment',
    async setUp(data) {
      const { head } = await data.createFamily()
      const { id } = await data.createOpenInvoice({ user: head })
      return { user: head, target: `invoices/${id}` }
    },
    views: [
      { name: 'open-invoice' },
      {
        name: 'declined',
        steps: [
          openSheet('Pay invoice'),
          (page) => fillCardForm(page, CARD_NUMBERS.declined),
          pressButton(/^Pay \$/),
          waitForText(/declined/),
        ],
      },
      {
        name: 'received',
        steps: [
          fillField(/^Card number/, ''),
          fillCardForm,
          pressButton(/^Pay \$/),
          waitForText('Payment received'),
        ],
      },
    ],
  },
]

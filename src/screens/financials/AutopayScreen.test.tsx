import { fireEvent, screen } from '@testing-library/react-native'

import type { AutopayResponse } from '../../api/generated'
import { DuesAutopayRow } from '../../checkout/autopay'
import { createAutopayPlan, createCard, createInvoice } from '../../testing/factories/billing'
import { pressButton } from '../../testing/interactions'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { AutopayScreen } from './AutopayScreen'

const mastercard = createCard({
  id: 'card-mc',
  brand: 'mastercard',
  last4: '4444',
  isDefault: false,
})
const duesPlan = createAutopayPlan({ scope: 'dues', consentId: null, card: null, installments: [] })

function mockAutopay(overrides: Partial<AutopayResponse> = {}) {
  mockResponse('GET /cards', [createCard(), mastercard])
  mockResponse('GET /autopay', { dues: null, purchases: [createAutopayPlan()], ...overrides })
}

async function renderScreen(overrides?: Partial<AutopayResponse>) {
  mockAutopay(overrides)
  await renderWithProviders(<AutopayScreen />)
}

test.each([
  ['scheduled', 'Autopay on Jan 23'],
  ['retrying', 'Next try on Jan 23'],
  ['failed', "We won't try again. Please pay now."],
] as const)('describes a charge that is %s', async (status, expected) => {
  const installments = [{ invoice: createInvoice(), status, date: '2027-01-23' }]

  await renderScreen({ purchases: [createAutopayPlan({ installments })] })

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('changes the card of a purchase', async () => {
  const requests = mockResponse('PUT /autopay/consents/consent-camp', {})
  await renderScreen()
  await pressButton(/Autopay is on/)
  fireEvent.press(await screen.findByRole('radio', { name: /4444/ }))

  await pressButton('Use this card')

  await screen.findByText('Autopay card saved')
  expect(requests[0].body).toEqual({ cardId: 'card-mc' })
})

test('preselects the card of the plan instead of the default card', async () => {
  await renderScreen({ purchases: [createAutopayPlan({ card: mastercard })] })

  await pressButton(/Autopay is on/)

  expect(await screen.findByRole('radio', { name: /4444/ })).toBeChecked()
})

test('turns autopay off', async () => {
  const requests = mockResponse('DELETE /autopay/consents/consent-camp', {})
  await renderScreen()
  await pressButton(/Autopay is on/)

  await pressButton('Turn off autopay')

  await screen.findByText(/^Autopay turned off/)
  expect(requests).toHaveLength(1)
})

test('keeps the sheet open with the reason when the server rejects the consent', async () => {
  mockErrorResponse('PUT /autopay/dues', 409, { code: 'card_expired', message: 'Card expired.' })
  await renderScreen({ dues: duesPlan })
  await pressButton(/Autopay is off/)
  await screen.findByText('New card')

  await pressButton('Agree and turn on')

  expect(await screen.findByText('Card expired.')).toBeOnTheScreen()
})

test('offers to pay the balance early', async () => {
  await renderScreen()

  await pressButton(/Pay now/)

  expect(await screen.findByRole('button', { name: 'Pay $45.00' })).toBeOnTheScreen()
})

test('the dues row takes consent on the default card', async () => {
  const requests = mockResponse('PUT /autopay/dues', {})
  mockAutopay({ dues: duesPlan })
  await renderWithProviders(<DuesAutopayRow title="$79.00 on Feb 4" period="Monthly" />)
  await pressButton(/Autopay is off/)
  await screen.findByText('New card')

  await pressButton('Agree and turn on')

  await screen.findByText('Autopay turned on')
  expect(requests[0].body).toEqual({ cardId: 'card-visa' })
})

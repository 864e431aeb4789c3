import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { GroupProgram } from '../../api/generated'
import { createPayment } from '../../testing/factories/billing'
import {
  createCheckout,
  createCheckoutItem,
  createConfirmedCheckout,
} from '../../testing/factories/checkout'
import { createProgram } from '../../testing/factories/offerings'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import {
  ELIGIBLE_CHILDREN,
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../testing/wizardScreens'

const BOTH_CHILDREN = [{ personId: 'person-ava' }, { personId: 'person-theo' }]
const DEPOSIT = { depositCents: 2500, installments: [{ dueDate: '2027-05-31', amountCents: 1500 }] }

async function openGrid(secondWeek: Partial<GroupProgram> = {}) {
  const week = { ...createProgram(), spotPriceCents: 21500, restrictions: [], overlappingIds: [] }
  mockResponse('GET /program-groups/:id', {
    ...week,
    id: 'group-1',
    title: 'Summer Day Camp',
    unit: 'week',
    programCount: 2,
    minPriceCents: 21500,
    maxPriceCents: 21500,
    formTitles: [],
    people: ELIGIBLE_CHILDREN,
    programs: [
      { ...week, label: 'Woods' },
      { ...week, id: 'program-2', label: 'Splash', ...secondWeek },
    ],
  })
  await renderApp({ target: 'program-groups/group-1' })
  await pressControl('Register')
  await screen.findByText("Who's going, and when?")
}

test('one order holds an open week and waitlists a full one, without reloading the state', async () => {
  const requests = mockResponse('POST /orders', { ...createCheckout(), unavailable: [] })
  await openGrid({ availability: 'full', spotsLeft: 0 })

  fireEvent.press(screen.getByText(/^Woods/))
  fireEvent.press(screen.getByText(/^Splash/))
  await pressControl('Hold my spots')

  await screen.findByText('Step 2 of 5')
  expect(requests[0].body).toMatchObject({
    items: [
      { refId: 'program-1', participants: BOTH_CHILDREN, joinWaitlist: false },
      { refId: 'program-2', participants: BOTH_CHILDREN, joinWaitlist: true },
    ],
  })
})

test('choosing a week disables the one that overlaps it', async () => {
  await openGrid({ overlappingIds: ['program-1'] })

  fireEvent.press(screen.getByText(/^Woods/))

  expect(screen.getByLabelText(/^Ava · .* · Busy$/)).toBeDisabled()
})

test('a week that filled up meanwhile offers its waitlist', async () => {
  const unavailable = [{ refId: 'program-2', title: 'Splash', code: 'full', message: 'Full.' }]
  mockCheckout(createCheckout())
  mockCheckoutWrite('POST /orders', { unavailable })
  const requests = mockCheckoutWrite('PUT /orders/:id')
  await openGrid()
  fireEvent.press(screen.getByText(/^Woods/))
  fireEvent.press(screen.getByText(/^Splash/))
  await pressControl('Hold my spots')

  await pressControl('Join waitlist')

  await waitFor(() => expect(screen.queryByText('Not everything was available')).toBeNull())
  expect(requests[0].body).toMatchObject({
    items: [
      { refId: 'program-1' },
      { refId: 'program-2', participants: BOTH_CHILDREN, joinWaitlist: true },
    ],
  })
})

test('a chosen extra is saved for its participant', async () => {
  const checkout = createCheckout()
  const item = createCheckoutItem(checkout.registration, [
    { id: 'extra-1', name: 'Lunch', priceCents: 3000 },
  ])
  const requests = mockCheckoutWrite('PUT /orders/:id/extras', { totalCents: 7000 })
  await renderCheckout({ ...checkout, items: [item] }, 'Review')
  await pressControl('Add extras')

  fireEvent.press(await screen.findByText('$30.00'))
  await pressControl('Save')

  await screen.findByLabelText('Total $70.00')
  expect(requests[0].body).toEqual({
    selections: [
      {
        registrationId: 'registration-1',
        personId: 'person-ava',
        extraIds: ['extra-1'],
        expectedExtraIds: [],
      },
    ],
  })
})

test('a rejected promo code shows the reason under its field', async () => {
  mockErrorResponse('PUT /orders/:id/promo-code', 422, {
    code: 'invalid_input',
    message: 'Invalid.',
    fieldErrors: { promoCode: 'OLD has expired.' },
  })
  await renderCheckout(createCheckout(), 'Review')
  await pressControl('Add a promo code')

  fireEvent.changeText(await screen.findByLabelText('Code'), 'OLD')
  await pressControl('Apply')

  expect(await screen.findByText('OLD has expired.')).toBeOnTheScreen()
})

test('a deposit cannot be paid without consent to the later charges', async () => {
  await renderCheckout(createCheckout({ deposit: DEPOSIT }), 'Review')

  await pressControl('Continue to payment')

  await screen.findByText('Visa ending in 4242')
  expect(screen.getByLabelText('Pay $25.00')).toBeDisabled()
})

test('the payment step states the deposit as due today', async () => {
  await renderCheckout(createCheckout({ deposit: DEPOSIT }), 'Review')

  await pressControl('Continue to payment')

  await screen.findByText('Visa ending in 4242')
  expect(screen.getByLabelText('Due today $25.00')).toBeOnTheScreen()
})

test('a deposit is sent with the installments that the member agreed to', async () => {
  const requests = mockCheckoutWrite('POST /registrations/:id/checkout', {
    checkout: createConfirmedCheckout(),
    payment: createPayment(),
  })
  await renderCheckout(createCheckout({ deposit: DEPOSIT }), 'Review')
  await pressControl('Continue to payment')

  fireEvent.press(await screen.findByText(/charge the rest automatically/))
  await pressControl('Pay $25.00')

  await screen.findByText("You're in!")
  expect(requests[0].body).toMatchObject({ autopayInstallments: DEPOSIT.installments })
})

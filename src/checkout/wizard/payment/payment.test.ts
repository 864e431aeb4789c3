import { screen } from '@testing-library/react-native'

import type { PaymentSummary } from '../../../api/generated'
import { createPayment } from '../../../testing/factories/billing'
import {
  createCheckout,
  createConfirmedCheckout,
  createDraftCheckout,
  type CheckoutOverrides,
} from '../../../testing/factories/checkout'
import { mockErrorResponse, mockResponse } from '../../../testing/mockApi'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../../testing/wizardScreens'

const CHECKOUT_ROUTE = 'POST /registrations/:id/checkout'

const processingCheckout = createCheckout({ step: 'processing', holdExpiresAt: null })
const declinedPayment = createPayment({ status: 'failed', failureMessage: 'Card declined.' })

function mockPayment(payment: PaymentSummary | null) {
  return mockCheckoutWrite(CHECKOUT_ROUTE, { payment })
}

async function openPaymentStep(overrides: CheckoutOverrides = {}) {
  const app = await renderCheckout(createCheckout(overrides), 'Review')
  await pressControl('Continue to payment')
  return app
}

test("the review shows the server's total", async () => {
  await renderCheckout(createCheckout({ totalCents: 8000 }), 'Review')

  expect(screen.getByLabelText('Total $80.00')).toBeOnTheScreen()
})

test('pays the reviewed total with the saved card', async () => {
  const requests = mockPayment(createPayment())
  await openPaymentStep()
  mockCheckout(createConfirmedCheckout({ paidCents: 4000 }))

  await pressControl('Pay $40.00')

  expect(await screen.findByText('$40.00 paid')).toBeOnTheScreen()
  expect(requests[0].body).toEqual({ cardId: 'card-visa', expectedTotalCents: 4000 })
})

test('shows the confirmation when another adult has paid first', async () => {
  mockPayment(null)
  await openPaymentStep()
  mockCheckout(createConfirmedCheckout())

  await pressControl('Pay $40.00')

  expect(await screen.findByText("You're in!")).toBeOnTheScreen()
})

test('a declined card shows the reason and keeps the hold', async () => {
  mockPayment(declinedPayment)
  await openPaymentStep()

  await pressControl('Pay $40.00')

  expect(await screen.findByText('Card declined.')).toBeOnTheScreen()
  expect(screen.getByText(/We're holding 1 spot/)).toBeOnTheScreen()
})

test('a pending payment cannot be sent again', async () => {
  mockResponse('GET /payments/:id', createPayment({ status: 'pending' }))
  mockPayment(createPayment({ status: 'pending' }))
  await openPaymentStep()
  mockCheckout(processingCheckout)

  await pressControl('Pay $40.00')

  await screen.findByText('Confirming your payment')
  expect(screen.queryByLabelText('Pay $40.00')).toBeNull()
})

test('a resumed pending payment that succeeds ends in the confirmation', async () => {
  await renderCheckout(processingCheckout, 'Confirming your payment')

  mockCheckout(createConfirmedCheckout())

  expect(await screen.findByText("You're in!")).toBeOnTheScreen()
})

test('a resumed pending payment that fails asks to pay again', async () => {
  await renderCheckout(processingCheckout, 'Confirming your payment')

  mockCheckout(createCheckout())

  expect(await screen.findByText(/Your payment didn't go through/)).toBeOnTheScreen()
})

test('a changed price appears on the Pay button', async () => {
  mockErrorResponse(CHECKOUT_ROUTE, 409, {
    code: 'price_changed',
    message: 'The total is now $45.00.',
  })
  await openPaymentStep()
  mockCheckout(createCheckout({ totalCents: 4500 }))

  await pressControl('Pay $40.00')

  expect(await screen.findByLabelText('Pay $45.00')).toBeOnTheScreen()
})

test.each([
  ['hold_expired', 'Your hold ran out', createDraftCheckout()],
  ['forms_unsigned', 'Forms and waivers', createCheckout({ step: 'forms' })],
])('the error code %s leads to "%s"', async (code, expectedText, checkout) => {
  mockErrorResponse(CHECKOUT_ROUTE, 409, { code, message: 'Refused.' })
  await openPaymentStep()
  mockCheckout(checkout)

  await pressControl('Pay $40.00')

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('Pay is disabled offline', async () => {
  const app = await openPaymentStep()
  await screen.findByText('Visa ending in 4242')

  app.setOnline(false)

  expect(await screen.findByHintText(/You're offline/)).toBeDisabled()
})

test('a free program is confirmed from the review', async () => {
  mockPayment(null)
  await renderCheckout(
    createCheckout({
      paymentMode: 'free',
      steps: ['participants', 'forms', 'health', 'review'],
      totalCents: 0,
    }),
    'Review',
  )
  mockCheckout(createConfirmedCheckout())

  await pressControl('Confirm registration')

  expect(await screen.findByText('Ava is registered for Winter Basketball.')).toBeOnTheScreen()
})

test('without a gateway, the registration is confirmed with the amount due at the desk', async () => {
  const requests = mockPayment(null)
  await openPaymentStep({ paymentMode: 'front_desk' })
  mockCheckout(createConfirmedCheckout({ balanceCents: 4000 }))

  await pressControl('Confirm registration')

  expect(await screen.findByText('$40.00 due')).toBeOnTheScreen()
  expect(requests[0].body).toEqual({ expectedTotalCents: 4000 })
})

test('a total that drops to zero on the payment step returns to the review', async () => {
  mockErrorResponse('POST /registrations/:id/checkout', 409, {
    code: 'price_changed',
    message: 'The total has changed.',
  })
  await openPaymentStep()
  mockCheckout(
    createCheckout({
      paymentMode: 'free',
      steps: ['participants', 'forms', 'health', 'review'],
      totalCents: 0,
    }),
  )

  await pressControl('Pay $40.00')

  expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen()
})

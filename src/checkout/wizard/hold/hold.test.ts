import { act, fireEvent, screen } from '@testing-library/react-native'

import { emitAppState } from '../../../testing/emitAppState'
import {
  createCheckout,
  createDraftCheckout,
  createWaitlistedCheckout,
} from '../../../testing/factories/checkout'
import { mockErrorResponse } from '../../../testing/mockApi'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../../testing/wizardScreens'

async function expireHoldInBackground() {
  mockCheckout(createDraftCheckout())
  act(() => emitAppState('active'))
  await screen.findByText('Your hold ran out')
}

test("the countdown follows the server's clock, not the device's", async () => {
  const checkout = createCheckout({
    serverTime: '2020-01-01T00:00:00Z',
    holdExpiresAt: '2020-01-01T00:12:55Z',
  })

  await renderCheckout(checkout, 'Review')

  expect(screen.getByText('12 min left')).toBeOnTheScreen()
})

test('the countdown shows seconds in the last minute', async () => {
  const checkout = createCheckout({
    serverTime: '2020-01-01T00:00:00Z',
    holdExpiresAt: '2020-01-01T00:00:55Z',
  })

  await renderCheckout(checkout, 'Review')

  expect(screen.getByText(/^\d\d sec left$/)).toBeOnTheScreen()
})

test('reports the expiry when the countdown ends', async () => {
  const checkout = createCheckout({
    serverTime: '2020-01-01T00:00:00Z',
    holdExpiresAt: '2020-01-01T00:00:01Z',
  })
  await renderCheckout(checkout, 'Review')

  mockCheckout(createDraftCheckout())

  expect(await screen.findByText('Your hold ran out')).toBeOnTheScreen()
})

test('renewing an expired hold keeps what was typed', async () => {
  mockCheckoutWrite('PUT /registrations/:id/participants')
  await renderCheckout(createCheckout({ step: 'health' }), 'Health details')
  await pressControl('Edit health details for Ava')
  fireEvent.changeText(screen.getByLabelText('Allergy 1'), 'Bee stings')
  await expireHoldInBackground()
  mockCheckout(createCheckout({ step: 'health' }))

  await pressControl('Hold again and continue')

  await screen.findByText('Spot held')
  expect(screen.getByLabelText('Allergy 1')).toHaveDisplayValue('Bee stings')
})

test("renewing a hold removes the payment's error about its expiry", async () => {
  mockCheckoutWrite('PUT /registrations/:id/participants')
  mockErrorResponse('POST /registrations/:id/checkout', 409, {
    code: 'hold_expired',
    message: 'Your hold has expired.',
  })
  await renderCheckout(createCheckout(), 'Review')
  await pressControl('Continue to payment')
  mockCheckout(createDraftCheckout())
  await pressControl('Pay $40.00')
  await screen.findByText('Your hold ran out')
  mockCheckout(createCheckout({ holdExpiresAt: '2027-01-04T15:31:00Z' }))

  await pressControl('Hold again and continue')

  await screen.findByLabelText('Pay $40.00')
  expect(screen.queryByText('Your hold has expired.')).toBeNull()
})

test('joins the waitlist when the spots were taken after the expiry', async () => {
  mockErrorResponse('PUT /registrations/:id/participants', 409, {
    code: 'full',
    message: 'This is full.',
  })
  await renderCheckout(createCheckout(), 'Review')
  await expireHoldInBackground()
  await pressControl('Hold again and continue')
  await screen.findByText('This is full.')
  const requests = mockCheckoutWrite('PUT /registrations/:id/participants', {
    checkout: createWaitlistedCheckout(1),
  })

  await pressControl('Join waitlist')

  expect(await screen.findByText("You're #1 on the waitlist")).toBeOnTheScreen()
  expect(requests[0].body).toMatchObject({ joinWaitlist: true })
})

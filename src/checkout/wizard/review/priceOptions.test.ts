import { act, fireEvent, screen } from '@testing-library/react-native'

import { createCheckout, createCheckoutItem } from '../../../testing/factories/checkout'
import { FakeWebSocket } from '../../../testing/FakeWebSocket'
import { CHECKING_TITLE, mockLostResponse } from '../../../testing/lostResponses'
import { mockErrorResponse } from '../../../testing/mockApi'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../../testing/wizardScreens'

const CONFLICT = { code: 'edit_conflict', message: 'It has changed.' }
const EXTRAS = [
  { id: 'lunch', name: 'Lunch', priceCents: 3000 },
  { id: 'aftercare', name: 'Aftercare', priceCents: 4500 },
]

function createCheckoutWithExtras(extraIds: string[]) {
  const checkout = createCheckout()
  const item = createCheckoutItem(checkout.registration, EXTRAS)
  const participants = item.participants.map((participant) => ({ ...participant, extraIds }))
  return { ...checkout, items: [{ ...item, participants }] }
}

async function selectLunch() {
  await renderCheckout(createCheckoutWithExtras([]), 'Review')
  await pressControl('Add extras')
  fireEvent.press(await screen.findByText('$30.00'))
}

async function typePromoCode(code: string) {
  await renderCheckout(createCheckout(), 'Review')
  await pressControl('Add a promo code')
  fireEvent.changeText(await screen.findByLabelText('Code'), code)
}

test('the total follows a change on another phone', async () => {
  await renderCheckout(createCheckoutWithExtras([]), 'Review')
  mockCheckout({ ...createCheckoutWithExtras(['lunch']), totalCents: 7000 })

  act(() => FakeWebSocket.getLatest().emitMessage({ type: 'order_changed' }))

  expect(await screen.findByLabelText('Total $70.00')).toBeOnTheScreen()
})

test('extras whose response is lost are looked up', async () => {
  const { reportApplied } = mockLostResponse('PUT /orders/:id/extras')
  await selectLunch()
  await pressControl('Save')
  await screen.findByText(CHECKING_TITLE)
  const savedCheckout = { ...createCheckoutWithExtras(['lunch']), totalCents: 7000 }
  mockCheckout(savedCheckout)

  reportApplied('updateExtras', savedCheckout)

  expect(await screen.findByLabelText('Total $70.00')).toBeOnTheScreen()
})

test('an extra that another adult added is shown and kept', async () => {
  mockErrorResponse('PUT /orders/:id/extras', 409, CONFLICT)
  await selectLunch()
  mockCheckout(createCheckoutWithExtras(['aftercare']))
  await pressControl('Save')
  await screen.findByText(/Now: Aftercare/)
  const requests = mockCheckoutWrite('PUT /orders/:id/extras', { totalCents: 11500 })

  await pressControl('Save')

  await screen.findByLabelText('Total $115.00')
  expect(requests[0].body).toMatchObject({
    selections: [{ extraIds: ['lunch', 'aftercare'], expectedExtraIds: ['aftercare'] }],
  })
})

test('a promo code that did not arrive can be applied again', async () => {
  const { reportNotApplied } = mockLostResponse('PUT /orders/:id/promo-code')
  await typePromoCode('SUMMER15')
  await pressControl('Apply')
  await screen.findByText(CHECKING_TITLE)

  reportNotApplied()

  await screen.findByText(/That didn't go through/)
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('SUMMER15')
})

test('a promo code that another adult applied is shown beside the typed one', async () => {
  const requests = mockErrorResponse('PUT /orders/:id/promo-code', 409, CONFLICT)
  await typePromoCode('SUMMER15')
  mockCheckout(createCheckout({ promoCode: 'SPRING10' }))

  await pressControl('Apply')

  await screen.findByText(/Now: SPRING10/)
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('SUMMER15')
  expect(requests[0].body).toEqual({ promoCode: 'SUMMER15', expectedPromoCode: null })
})

import { act, fireEvent, screen } from '@testing-library/react-native'

import { emitAppState } from '../../testing/emitAppState'
import {
  createCheckout,
  createCheckoutParticipant,
  createDraftCheckout,
} from '../../testing/factories/checkout'
import { createProgram } from '../../testing/factories/offerings'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import {
  ELIGIBLE_CHILDREN,
  mockCheckout,
  pressControl,
  renderCheckout,
} from '../../testing/wizardScreens'

const OFFER = {
  status: 'waitlisted',
  canAcceptOffer: true,
  waitlistOfferExpiresAt: '2099-01-10T18:00:00Z',
} as const

async function renderPartialOffer() {
  const checkout = createDraftCheckout({
    registration: { ...OFFER, offeredSpotCount: 1 },
    participants: [
      createCheckoutParticipant(),
      createCheckoutParticipant({ id: 'person-theo', firstName: 'Theo' }),
    ],
  })
  await renderCheckout(checkout, "Who's taking part?")
  await screen.findByText('Theo')
}

async function renderOfferDetail(offeredSpotCount: number | null = null) {
  const checkout = createDraftCheckout({ registration: { ...OFFER, offeredSpotCount } })
  mockCheckout(checkout)
  mockResponse('GET /registrations/:id', checkout.registration)
  mockResponse('GET /programs/:id', createProgram())
  mockResponse('GET /offerings/:id/eligibility', ELIGIBLE_CHILDREN)
  await renderApp({ target: 'registrations/registration-1' })
}

test('one press of Accept offer holds the spot', async () => {
  const route = 'PUT /registrations/:id/participants'
  const requests = mockResponse(route, { checkout: createCheckout() })
  await renderOfferDetail()

  await pressControl('Accept offer')

  expect(await screen.findByText('Spot held')).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('a refused acceptance shows its reason and is not repeated', async () => {
  const error = { code: 'overlap', message: 'Ava has another booking then.' }
  const requests = mockErrorResponse('PUT /registrations/:id/participants', 409, error)
  await renderOfferDetail()

  await pressControl('Accept offer')

  expect(await screen.findByText(error.message)).toBeOnTheScreen()
  expect(requests).toHaveLength(1)
})

test('a partial offer asks who takes it before it is accepted', async () => {
  await renderOfferDetail(1)

  await pressControl('Choose who takes it')

  expect(await screen.findByText('Theo')).toBeOnTheScreen()
})

test('a partial offer lets the member choose who takes the spot', async () => {
  await renderPartialOffer()

  fireEvent.press(screen.getByText('Theo'))

  await screen.findByText('$40.00')
  expect(screen.getByLabelText('Accept offer')).toBeEnabled()
})

test('a partial offer cannot be accepted for more people than its spots', async () => {
  await renderPartialOffer()

  fireEvent.press(screen.getByText('Theo'))
  fireEvent.press(screen.getByText('Ava'))

  expect(await screen.findByHintText('This offer is for 1 spot.')).toBeDisabled()
})

test('a hold that returns to its offer says until when the offer lasts', async () => {
  await renderCheckout(createCheckout(), 'Review')

  mockCheckout(createDraftCheckout({ registration: OFFER }))
  act(() => emitAppState('active'))

  expect(await screen.findByText(/still yours until Jan 10, 12:00 PM/)).toBeOnTheScreen()
})

test('an expired offer says so', async () => {
  const checkout = createCheckout({
    step: 'ended',
    registration: { status: 'cancelled', waitlistOutcome: 'offer_expired' },
  })

  await renderCheckout(checkout, 'No longer available')

  expect(screen.getByText(/Your offer for Winter Basketball expired/)).toBeOnTheScreen()
})

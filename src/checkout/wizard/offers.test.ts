import { act, fireEvent, screen } from '@testing-library/react-native'

import { emitAppState } from '../../testing/emitAppState'
import {
  createCheckout,
  createCheckoutParticipant,
  createDraftCheckout,
} from '../../testing/factories/checkout'
import { mockCheckout, renderCheckout } from '../../testing/wizardScreens'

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

import { screen } from '@testing-library/react-native'

import { createEvent, createOfferingRegistration } from '../../testing/factories/offerings'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

const hold = createOfferingRegistration({ status: 'pending_payment', canResume: true })

test.each([
  ['a free event', 'RSVP', createEvent()],
  ['a paid event', 'Buy tickets', createEvent({ priceCents: 500 })],
  ['a full event', 'Join waitlist', createEvent({ availability: 'full', spotsLeft: 0 })],
  ['held tickets', 'Continue checkout', createEvent({ registrations: [hold] })],
  [
    'issued tickets',
    'Show tickets',
    createEvent({ registrations: [createOfferingRegistration()] }),
  ],
])('the action for %s is %s', async (_description, expectedLabel, event) => {
  mockResponse('GET /events/event-1', event)

  await renderApp({ target: 'events/event-1' })

  expect(await screen.findByLabelText(expectedLabel)).toBeEnabled()
})

test('a ticket holder can get more tickets', async () => {
  const registrations = [createOfferingRegistration()]
  mockResponse('GET /events/event-1', createEvent({ registrations }))

  await renderApp({ target: 'events/event-1' })

  expect(await screen.findByLabelText('Get more tickets')).toBeEnabled()
})

import { fireEvent, screen } from '@testing-library/react-native'

import { createEventRegistration, createRegistration } from '../../testing/factories/registrations'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { pressControl } from '../../testing/wizardScreens'

test('a transfer states its refund before it is sent', async () => {
  const source = createRegistration({ canTransfer: true })
  const target = createRegistration({ id: 'registration-2', title: 'Splash Week' })
  const option = {
    ...target,
    refId: 'program-2',
    label: 'Splash',
    meetingPatterns: [],
    disabledReason: null,
    differenceCents: -4300,
    chargeCents: 0,
    refundCents: 4300,
  }
  mockResponse('GET /registrations/registration-1', source)
  mockResponse('GET /registrations/registration-2', target)
  mockResponse('GET /registrations/:id/transfer-options', { options: [option] })
  const requests = mockResponse('POST /registrations/:id/transfer', {
    source,
    target,
    payment: null,
  })
  await renderApp({ target: 'registrations/registration-1' })
  await pressControl(/to another week or time$/)
  fireEvent.press(await screen.findByText('Splash · $43.00 less'))
  await screen.findByText('You get $43.00 back.')

  await pressControl(/^Move \w+$/)

  await screen.findByText(/is now in Splash Week/)
  expect(requests[0].body).toMatchObject({ refId: 'program-2', expectedDifferenceCents: -4300 })
})

test('returning one ticket states its refund before it is sent', async () => {
  const registration = createEventRegistration()
  registration.participants[0].quantity = 2
  mockResponse('GET /registrations/:id', registration)
  mockResponse('GET /registrations/:id/tickets/:ticketId/return-quote', {
    creditCents: 800,
    refundCents: 800,
  })
  const requests = mockResponse('DELETE /registrations/:id/tickets/:ticketId', registration)
  await renderApp({ target: `registrations/${registration.id}` })
  await pressControl(/^Return one of/)
  await screen.findByText(/\$8\.00/)

  await pressControl('Return ticket')

  await screen.findByText('Ticket returned.')
  expect(requests).toHaveLength(1)
})

import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createRegistration } from '../../testing/factories/registrations'
import { mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { RegistrationFooter } from './RegistrationFooter'

test.each([
  ['Continue registration', { canResume: true }],
  ['Accept offer', { canAcceptOffer: true }],
])('"%s" opens the checkout of that registration', async (label, overrides) => {
  mockResponse('GET /registrations/:id', createRegistration({ kind: 'program', ...overrides }))
  const { requests } = mockPendingResponse('GET /registrations/registration-1/checkout')
  await renderApp({ target: 'registrations/registration-1' })

  fireEvent.press(await screen.findByRole('button', { name: label }))

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('Accept offer is disabled offline', async () => {
  const registration = createRegistration({ canAcceptOffer: true })
  const app = await renderWithProviders(<RegistrationFooter registration={registration} />)

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Accept offer' })).toBeDisabled()
})

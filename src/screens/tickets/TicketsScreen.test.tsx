import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import type { RegistrationResponse } from '../../api/generated'
import { createPage } from '../../testing/factories/pages'
import { createEventRegistration, createTicket } from '../../testing/factories/registrations'
import { mockPendingResponse, mockResponse, mockRoute } from '../../testing/mockApi'
import { renderApp, restartApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { UpcomingTicketsScreen } from './UpcomingTicketsScreen'

const TICKETS_TARGET = 'registrations/registration-1/tickets'
const FIRST_CODE_LABEL = 'Ticket QR code for Dana'

function mockRegistration(overrides: Partial<RegistrationResponse> = {}) {
  const registration = createEventRegistration(overrides)
  mockResponse('GET /registrations', createPage([registration]))
  mockResponse('GET /registrations/:id', registration)
}

async function renderAppUntilTicketIsStored() {
  const app = await renderApp()
  const { items } = app.services.keyValueStorage
  await waitFor(() => expect([...items.values()].join()).toContain(createTicket().code))
  return app
}

test('swiping shows the next ticket', async () => {
  mockRegistration()
  await renderWithProviders(<UpcomingTicketsScreen />)
  const { width, height } = Dimensions.get('window')

  fireEvent.scroll(await screen.findByText('Ticket 1 of 2'), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height },
      layoutMeasurement: { width, height },
    },
  })

  expect(screen.getByText('Ticket 2 of 2')).toBeOnTheScreen()
  expect(screen.getByText('Ava Whitfield')).toBeOnTheScreen()
})

test("a registration's tickets are followed by the others for the same event only", async () => {
  const registration = createEventRegistration()
  const tickets = [createTicket({ id: 'ticket-later' })]
  const laterOrder = createEventRegistration({ id: 'registration-2', tickets })
  const otherEventOrder = createEventRegistration({ id: 'registration-3', refId: 'event-other' })
  mockResponse('GET /registrations', createPage([registration, laterOrder, otherEventOrder]))
  mockResponse('GET /registrations/:id', registration)

  await renderApp({ target: TICKETS_TARGET })

  expect(await screen.findByText('Ticket 1 of 3')).toBeOnTheScreen()
})

test('a scanned ticket shows when it was scanned', async () => {
  mockRegistration({ tickets: [createTicket({ scannedAt: '2099-01-13T17:54:00Z' })] })

  await renderWithProviders(<UpcomingTicketsScreen />)

  expect(await screen.findByText('Scanned Tue, Jan 13 · 11:54 AM')).toBeOnTheScreen()
})

test('tickets of an event that has ended are not upcoming', async () => {
  mockRegistration({ endsAt: '2020-01-01T10:00:00Z' })

  await renderWithProviders(<UpcomingTicketsScreen />)

  expect(await screen.findByRole('button', { name: 'Browse events' })).toBeOnTheScreen()
})

test('a skeleton shows while loading', async () => {
  mockPendingResponse('GET /registrations')

  await renderWithProviders(<UpcomingTicketsScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('a server error offers Retry', async () => {
  mockRoute('GET /registrations', () => new Response(null, { status: 500 }))

  await renderWithProviders(<UpcomingTicketsScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('opening tickets raises the brightness', async () => {
  mockRegistration()
  const { services } = await renderApp({ target: 'registrations/registration-1' })

  fireEvent.press(await screen.findByRole('button', { name: 'Show 2 tickets' }))

  await waitFor(() => expect(services.brightness.maximizeBrightness).toHaveBeenCalledTimes(1))
  expect(services.brightness.restoreBrightness).not.toHaveBeenCalled()
})

test('closing tickets restores the brightness', async () => {
  mockRegistration()
  const { services } = await renderApp({ target: TICKETS_TARGET })
  await screen.findByLabelText(FIRST_CODE_LABEL)

  fireEvent.press(screen.getByRole('button', { name: 'Close' }))

  await waitFor(() => expect(services.brightness.restoreBrightness).toHaveBeenCalledTimes(1))
})

test('an unopened ticket shows after a restart without a network', async () => {
  mockResponse('GET /registrations', createPage([createEventRegistration()]))
  const app = await renderAppUntilTicketIsStored()
  app.setOnline(false)

  await restartApp(app, TICKETS_TARGET)

  expect(screen.getByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen()
})

test('a stored ticket shows before a slow server answers', async () => {
  mockRegistration()
  const app = await renderAppUntilTicketIsStored()
  mockPendingResponse('GET /*')

  await restartApp(app, TICKETS_TARGET)

  expect(screen.getByLabelText(FIRST_CODE_LABEL)).toBeOnTheScreen()
})

test('a ticket cancelled on another phone disappears at the next sync', async () => {
  mockRegistration()
  const app = await renderApp({ target: TICKETS_TARGET })
  await screen.findByLabelText(FIRST_CODE_LABEL)
  app.setOnline(false)
  mockRegistration({ status: 'cancelled', tickets: [] })

  app.setOnline(true)

  await waitFor(() => expect(screen.queryByLabelText(FIRST_CODE_LABEL)).not.toBeOnTheScreen())
})

import { act, renderHook, screen, waitFor } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { api } from '../api/generated'
import { useRegistration } from '../api/storedQueries'
import { emitAppState } from '../testing/emitAppState'
import { createBalance, createInvoice } from '../testing/factories/billing'
import { createConfirmedCheckout } from '../testing/factories/checkout'
import { createPage } from '../testing/factories/pages'
import {
  createEventRegistration,
  createRegistration,
  createScheduleItem,
  createTicket,
} from '../testing/factories/registrations'
import { mockPendingResponse, mockResponse, mockRoute, setApiReachable } from '../testing/mockApi'
import { mockSchedule } from '../testing/mockSchedule'
import { renderApp, restartApp } from '../testing/renderApp'
import { startRuntime, stopRuntime, type TestRuntime } from '../testing/runtime'
import { sendWrite } from '../writes/sendWrite'

async function renderAppWithBooking() {
  mockSchedule([createScheduleItem({ title: 'Power Cycle' })])
  const app = await renderApp()
  await screen.findByText('Power Cycle')
  return app
}

function readStoredText({ services }: TestRuntime) {
  return [...services.keyValueStorage.items.values()].join()
}

test('a restart without a network shows the stored schedule', async () => {
  const app = await renderAppWithBooking()
  app.setOnline(false)

  await restartApp(app)

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('failed requests do not erase the stored schedule', async () => {
  const app = await renderAppWithBooking()
  setApiReachable(false)
  const offlineApp = await restartApp(app)
  await screen.findByText(/offline/i)

  await restartApp(offlineApp)

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('stored content shows before a slow server answers', async () => {
  const app = await renderAppWithBooking()
  mockPendingResponse('GET /sync')

  await restartApp(app)

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('a registration is readable offline without having been opened', async () => {
  const registration = createRegistration({ id: 'registration-2' })
  mockResponse('GET /registrations', createPage([registration]))
  const app = await renderApp()
  await waitFor(() => expect(readStoredText(app)).toContain(registration.id))
  await stopRuntime()
  setApiReachable(false)

  const { store } = await startRuntime({ services: app.services })
  const { result } = renderHook(() => useRegistration(registration.id), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  })
  await waitFor(() => expect(result.current.error).toEqual({ kind: 'offline' }))

  expect(result.current.data).toEqual(registration)
})

test('a purchased ticket is stored although the refetch after the purchase fails', async () => {
  const registration = createEventRegistration()
  mockResponse('POST /registrations/:id/checkout', {
    checkout: createConfirmedCheckout(registration),
  })
  const app = await renderApp()
  mockRoute('GET /registrations', () => Response.error())
  const purchase = api.endpoints.completeCheckout.initiate({
    id: registration.id,
    'Idempotency-Key': 'key-1',
    checkoutRequest: { expectedTotalCents: 0 },
  })

  await act(() => app.store.dispatch(purchase))

  await waitFor(() => expect(readStoredText(app)).toContain(registration.tickets[0].code))
})

test('a confirmed booking is in the schedule although the refetch after it fails', async () => {
  mockResponse('POST /registrations', [createRegistration({ title: 'Aqua Fit' })])
  const app = await renderAppWithBooking()
  mockRoute('GET /registrations', () => Response.error())
  const booking = api.endpoints.createRegistrations.initiate({
    'Idempotency-Key': 'key-1',
    registrationCreate: { refId: 'class-2', participants: [] },
  })

  await act(() => app.store.dispatch(booking))

  expect(await screen.findByText('Aqua Fit')).toBeOnTheScreen()
})

test('a cancelled booking leaves the schedule although the refetch after it fails', async () => {
  const id = createScheduleItem().registrationId
  mockResponse('POST /registrations/:id/cancel', createRegistration({ id, status: 'cancelled' }))
  const app = await renderAppWithBooking()
  mockRoute('GET /registrations', () => Response.error())

  await act(() => app.store.dispatch(api.endpoints.cancelRegistration.initiate({ id })))

  await waitFor(() => expect(screen.queryByText('Power Cycle')).not.toBeOnTheScreen())
})

test('a response outside the allowlist is not stored', async () => {
  mockResponse('GET /branches', [{ name: 'Northgate' }])
  const app = await startRuntime()

  await app.store.dispatch(api.endpoints.listBranches.initiate())
  await stopRuntime()

  expect(readStoredText(app)).not.toContain('Northgate')
})

test('a booking cancelled on another phone disappears on reconnection', async () => {
  const app = await renderAppWithBooking()
  app.setOnline(false)
  mockSchedule([])

  app.setOnline(true)

  await waitFor(() => expect(screen.queryByText('Power Cycle')).not.toBeOnTheScreen())
})

test('a ticket cancelled on another phone is erased from storage on reconnection', async () => {
  const { code } = createTicket()
  mockResponse('GET /registrations', createPage([createEventRegistration()]))
  const app = await renderApp()
  await waitFor(() => expect(readStoredText(app)).toContain(code))
  app.setOnline(false)
  mockResponse('GET /registrations', createPage([]))

  app.setOnline(true)

  await waitFor(() => expect(readStoredText(app)).not.toContain(code))
})

test('returning to the foreground refreshes the schedule', async () => {
  await renderAppWithBooking()
  mockSchedule([createScheduleItem({ title: 'Aqua Fit' })])

  act(() => emitAppState('active'))

  expect(await screen.findByText('Aqua Fit')).toBeOnTheScreen()
})

test('an outage that the device did not report ends when the server answers again', async () => {
  const app = await renderAppWithBooking()
  setApiReachable(false)
  await restartApp(app)
  await screen.findByText(/offline/i)

  setApiReachable(true)

  await waitFor(() => expect(screen.queryByText(/offline/i)).not.toBeOnTheScreen())
})

test('a checkout that ends after its wizard has closed refreshes the balance', async () => {
  mockResponse('POST /registrations/:id/checkout', { checkout: createConfirmedCheckout() })
  const { store } = await renderAppWithBooking()
  mockResponse('GET /balance', createBalance([createInvoice()]))
  const write = { key: 'key-1', formId: 'form-1', subject: 'Camp' }

  await act(() =>
    store.dispatch(sendWrite({ ...write, endpointName: 'completeCheckout' }, { id: 'order-1' })),
  )

  await waitFor(() =>
    expect(store.getState().offline.entries.balance?.value.balanceCents).toBe(4500),
  )
})

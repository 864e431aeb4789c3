import { act, waitFor } from '@testing-library/react-native'

import { api, type RegistrationStatus } from '../../api/generated'
import { emitAppState } from '../../testing/emitAppState'
import { createConfirmedCheckout } from '../../testing/factories/checkout'
import { createRegistration } from '../../testing/factories/registrations'
import { mockResponse } from '../../testing/mockApi'
import { renderSessionHook } from '../../testing/renderSessionHook'
import type { TestRuntime } from '../../testing/runtime'
import { usePushRegistration } from './usePushRegistration'

async function submitRegistration({ store }: TestRuntime, status: RegistrationStatus) {
  mockResponse('POST /registrations', [createRegistration({ status })])
  const request = api.endpoints.createRegistrations.initiate({
    'Idempotency-Key': 'key-1',
    registrationCreate: { refId: 'class-1', participants: [{ personId: 'person-dana' }] },
  })
  await act(async () => store.dispatch(request))
}

test.each(['confirmed', 'waitlisted'] as const)(
  'asks for permission after a %s registration',
  async (status) => {
    const app = await renderSessionHook(usePushRegistration)

    await submitRegistration(app, status)

    await waitFor(() => expect(app.services.pushService.register).toHaveBeenCalled())
  },
)

test('asks for permission after a checkout', async () => {
  const { services, store } = await renderSessionHook(usePushRegistration)
  mockResponse('POST /registrations/:id/checkout', { checkout: createConfirmedCheckout() })
  const request = api.endpoints.completeCheckout.initiate({
    id: 'registration-1',
    'Idempotency-Key': 'key-1',
    checkoutRequest: { expectedTotalCents: 0 },
  })

  await act(async () => store.dispatch(request))

  await waitFor(() => expect(services.pushService.register).toHaveBeenCalled())
})

test('asks for permission after a rental request', async () => {
  const { services, store } = await renderSessionHook(usePushRegistration)
  mockResponse('POST /rentals', createRegistration({ kind: 'rental', status: 'requested' }))
  const request = api.endpoints.createRental.initiate({
    'Idempotency-Key': 'key-1',
    rentalCreate: {
      spaceId: 'space-1',
      startsAt: '2099-01-13T18:00:00Z',
      hourCount: 1,
      purpose: 'Team practice',
      headcount: 10,
      paymentOption: 'full',
      expectedTotalCents: 3500,
      expectedDueOnApprovalCents: 3500,
    },
  })

  await act(async () => store.dispatch(request))

  await waitFor(() => expect(services.pushService.register).toHaveBeenCalled())
})

test('asks neither at launch nor during a hold', async () => {
  const app = await renderSessionHook(usePushRegistration)

  await submitRegistration(app, 'pending_payment')

  expect(app.store.getState().push.hasBooked).toBe(false)
  expect(app.services.pushService.register).not.toHaveBeenCalled()
})

test('sends the device token after permission is granted in the system settings', async () => {
  const requests = mockResponse('POST /devices')
  const { services } = await renderSessionHook(usePushRegistration)
  services.pushService.getPermissionStatus.mockResolvedValue('granted')

  act(() => emitAppState('active'))

  await waitFor(() => expect(requests).toMatchObject([{ body: { token: 'device-token' } }]))
})

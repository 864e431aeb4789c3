import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import type { CheckoutState, ProgramDetail } from '../api/generated'
import { createCard } from './factories/billing'
import { createEligibility } from './factories/classes'
import { createCaregivers } from './factories/family'
import { createProgram } from './factories/offerings'
import { mockResponse, mockRoute } from './mockApi'
import { renderApp } from './renderApp'

export const ELIGIBLE_CHILDREN = [
  createEligibility({ id: 'person-ava', firstName: 'Ava', relationship: 'child', age: 9 }),
  createEligibility({ id: 'person-theo', firstName: 'Theo', relationship: 'child', age: 6 }),
]

let serverCheckout: CheckoutState

/** Sets the state that the wizard reads next, and that its next write returns. */
export function mockCheckout(checkout: CheckoutState): void {
  serverCheckout = checkout
  mockResponse('GET /registrations/:id/checkout', checkout)
}

/** Answers a write of the wizard with `fields` and the state that `mockCheckout` set last. */
export function mockCheckoutWrite(route: Parameters<typeof mockRoute>[0], fields: object = {}) {
  const isNested = /(participants|checkout)$/.test(route)
  return mockRoute(route, () =>
    HttpResponse.json({
      ...(isNested ? { checkout: serverCheckout } : { ...serverCheckout, unavailable: [] }),
      ...fields,
    }),
  )
}

/** Launches the app at `checkout` and waits for the heading `expectedHeading`. */
export async function renderCheckout(
  checkout: CheckoutState,
  expectedHeading: string,
  program: ProgramDetail = createProgram(),
) {
  mockCheckout(checkout)
  mockResponse('GET /programs/:id', program)
  mockResponse('GET /offerings/:id/eligibility', ELIGIBLE_CHILDREN)
  mockResponse('GET /cards', [createCard()])
  mockResponse('GET /persons/:id/caregivers', createCaregivers())
  const app = await renderApp({ target: 'registrations/registration-1/checkout' })
  await screen.findByText(expectedHeading)
  return app
}

/** Presses the control named `label` as soon as it is enabled. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled())
  await act(async () => {
    fireEvent.press(screen.getByLabelText(label))
  })
}

export async function signOpenForm() {
  fireEvent.press(await screen.findByText(/I have read and agree/))
  fireEvent.changeText(screen.getByLabelText('Your full name'), 'Dana Whitfield')
  await pressControl('Sign')
}

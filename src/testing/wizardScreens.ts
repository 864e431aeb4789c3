import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { CheckoutState, ProgramDetail } from '../api/generated'
import { createCard } from './factories/billing'
import { createEligibility } from './factories/classes'
import { createProgram } from './factories/offerings'
import { mockResponse } from './mockApi'
import { renderApp } from './renderApp'

export const ELIGIBLE_CHILDREN = [
  createEligibility({ id: 'person-ava', firstName: 'Ava', relationship: 'child', age: 9 }),
  createEligibility({ id: 'person-theo', firstName: 'Theo', relationship: 'child', age: 6 }),
]

/** Sets the state that the wizard reads next. */
export function mockCheckout(checkout: CheckoutState): void {
  mockResponse('GET /registrations/:id/checkout', checkout)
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
  mockResponse('GET /offerings/:id/quote', { totalCents: checkout.totalCents })
  mockResponse('GET /cards', [createCard()])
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

import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  createCheckout,
  createCheckoutParticipant,
  createConfirmedCheckout,
  createDraftCheckout,
} from '../../testing/factories/checkout'
import { createProgram } from '../../testing/factories/offerings'
import { createPage } from '../../testing/factories/pages'
import { mockErrorResponse, mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import {
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
  renderCheckout,
} from '../../testing/wizardScreens'

test.each([
  ['forms', 'Forms and waivers', 'Step 2 of 5'],
  ['health', 'Health details', 'Step 3 of 5'],
  ['review', 'Review', 'Step 4 of 5'],
] as const)('a hold resumes at the step %s', async (step, heading, expectedProgress) => {
  await renderCheckout(createCheckout({ step }), heading)

  expect(screen.getByText(expectedProgress)).toBeOnTheScreen()
})

test('requests the program of a draft without waiting for the checkout', async () => {
  mockResponse('GET /registrations', createPage([createDraftCheckout().registration]))
  mockResponse('GET /offerings/:id/eligibility', [])
  mockPendingResponse('GET /registrations/:id/checkout')
  const requests = mockResponse('GET /programs/program-1', createProgram())

  await renderApp({ target: 'registrations/registration-1/checkout' })

  await waitFor(() => expect(requests).toHaveLength(1))
})

test('a draft resumes with its participants selected', async () => {
  await renderCheckout(createDraftCheckout(), "Who's taking part?")

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Ava/)
})

test('a draft of a program that has filled offers the waitlist', async () => {
  const program = createProgram({ availability: 'full', spotsLeft: 0 })

  await renderCheckout(createDraftCheckout(), "Who's taking part?", program)

  expect(screen.getByLabelText('Join waitlist')).toBeOnTheScreen()
})

test('accepting an offer in a full program starts a hold', async () => {
  const offer = createDraftCheckout({
    registration: {
      status: 'waitlisted',
      canAcceptOffer: true,
      waitlistOfferExpiresAt: '2099-01-10T15:00:00Z',
    },
  })
  const requests = mockCheckoutWrite('PUT /registrations/:id/participants')
  await renderCheckout(
    offer,
    "Who's taking part?",
    createProgram({ availability: 'full', spotsLeft: 0 }),
  )
  mockCheckout(createCheckout({ step: 'forms' }))

  await pressControl('Accept offer')

  expect(await screen.findByText('Spot held')).toBeOnTheScreen()
  expect(requests[0].body).toMatchObject({ joinWaitlist: false })
})

test("a conflict merges the other adult's choice of people", async () => {
  const message = 'Someone else has just changed this.'
  const route = 'PUT /registrations/:id/participants'
  const requests = mockErrorResponse(route, 409, { code: 'edit_conflict', message })
  const draft = createDraftCheckout()
  const [ava] = draft.registration.participants
  await renderCheckout(draft, "Who's taking part?")
  const participants = [{ ...ava, id: 'person-theo', firstName: 'Theo' }]
  mockCheckout(createDraftCheckout({ registration: { participants } }))
  fireEvent.press(await screen.findByText('Theo'))

  await pressControl('Next')

  await screen.findByText(message)
  await waitFor(() => expect(screen.getByRole('checkbox', { name: /^Ava/ })).not.toBeChecked())
  expect(requests[0].body).toMatchObject({
    expectedItems: [{ participants: [{ personId: ava.id }] }],
  })
})

test('Back opens the previous step', async () => {
  await renderCheckout(createCheckout(), 'Review')

  await pressControl('Back')

  expect(await screen.findByText('Step 3 of 5')).toBeOnTheScreen()
})

test('a sibling added after going back gets their own forms', async () => {
  const theo = createCheckoutParticipant({ id: 'person-theo', firstName: 'Theo' })
  mockCheckoutWrite('PUT /registrations/:id/participants')
  await renderCheckout(createCheckout({ step: 'forms' }), 'Forms and waivers')
  mockCheckout(createCheckout({ step: 'forms', participants: [createCheckoutParticipant(), theo] }))

  await pressControl('Back')
  fireEvent.press(await screen.findByText('Theo'))
  await pressControl('Next')

  expect(await screen.findByLabelText(/Liability waiver for Theo/)).toBeOnTheScreen()
})

test('Close leaves the wizard from a later step', async () => {
  await renderCheckout(createCheckout(), 'Review')

  await pressControl('Close and finish later')

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen()
})

test.each([
  [false, 'Your registration for Winter Basketball was cancelled.'],
  [true, 'Riverside had to cancel Winter Basketball.'],
])(
  'explains an ended registration (isCancelledByBranch: %s)',
  async (isCancelledByBranch, expected) => {
    const checkout = createCheckout({
      step: 'ended',
      holdExpiresAt: null,
      registration: { isCancelledByBranch },
    })

    await renderCheckout(checkout, 'No longer available')

    expect(screen.getByText(expected)).toBeOnTheScreen()
  },
)

test('the confirmation opens the registration', async () => {
  const checkout = createConfirmedCheckout()
  mockResponse('GET /registrations/registration-1', checkout.registration)
  await renderCheckout(checkout, "You're in!")

  await pressControl('View registration')

  expect(await screen.findByText('Cancel registration')).toBeOnTheScreen()
})

test("a stored draft's eligibility loads while its checkout is loading", async () => {
  mockPendingResponse('GET /programs/:id')
  mockResponse('GET /registrations', createPage([createDraftCheckout().registration]))
  mockPendingResponse('GET /registrations/:id/checkout')
  const requests = mockResponse('GET /offerings/:id/eligibility', [])

  await renderApp({ target: 'registrations/registration-1/checkout' })

  await waitFor(() => expect(requests).toHaveLength(1))
})

import { fireEvent, screen } from '@testing-library/react-native'

import {
  createCheckout,
  createConfirmedCheckout,
  createWaitlistedCheckout,
} from '../../testing/factories/checkout'
import { createEvent, createProgram } from '../../testing/factories/offerings'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import {
  ELIGIBLE_CHILDREN,
  mockCheckout,
  mockCheckoutWrite,
  pressControl,
} from '../../testing/wizardScreens'
import { calculateTotalCents } from './participants/selection'

const [ava, theo] = ELIGIBLE_CHILDREN
const ineligibleTheo = { ...theo, isEligible: false, reason: 'This is for ages 6–12.' }

async function startProgram(program = createProgram(), people = ELIGIBLE_CHILDREN) {
  mockResponse('GET /programs/:id', program)
  mockResponse('GET /offerings/:id/eligibility', people)
  const app = await renderApp({ target: 'programs/program-1' })
  await pressControl('Register')
  await screen.findByText('Theo')
  return app
}

async function startEvent(priceCents: number, spotPriceCents = priceCents) {
  mockResponse('GET /events/:id', createEvent({ priceCents }))
  mockResponse(
    'GET /offerings/:id/eligibility',
    ELIGIBLE_CHILDREN.map((child) => ({ ...child, spotPriceCents })),
  )
  await renderApp({ target: 'events/event-1' })
  await pressControl(/RSVP|Buy tickets/)
}

test('an ineligible member is disabled with the reason', async () => {
  await startProgram(createProgram(), [ava, ineligibleTheo])

  expect(screen.getByRole('checkbox', { name: /This is for ages 6–12/ })).toBeDisabled()
})

test('the only eligible member is selected already', async () => {
  await startProgram(createProgram(), [ava, ineligibleTheo])

  expect(screen.getByRole('checkbox', { name: /Ava/ })).toBeChecked()
})

test.each([
  ['Choose at least one person.', ELIGIBLE_CHILDREN],
  ["There's nobody you can sign up for this.", [ineligibleTheo]],
])('Next is disabled with the reason "%s"', async (expectedReason, people) => {
  await startProgram(createProgram(), people)

  expect(screen.getByHintText(expectedReason)).toBeDisabled()
})

test('Next is disabled offline', async () => {
  const app = await startProgram()
  fireEvent.press(screen.getByText('Ava'))

  app.setOnline(false)

  expect(await screen.findByHintText(/You're offline/)).toBeDisabled()
})

test('Next holds spots for the selected people and opens the second step', async () => {
  const requests = mockCheckoutWrite('POST /orders')
  mockCheckout(createCheckout({ step: 'health' }))
  await startProgram()

  fireEvent.press(screen.getByText('Theo'))
  await pressControl('Next')

  expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen()
  expect(requests[0].body).toMatchObject({
    items: [
      {
        refId: 'program-1',
        participants: [{ personId: 'person-theo', quantity: 1 }],
        joinWaitlist: false,
      },
    ],
  })
})

describe('after a lost response', () => {
  async function loseRegistrationResponse() {
    const server = mockLostResponse('POST /orders')
    mockCheckout(createCheckout())
    await startProgram()
    fireEvent.press(screen.getByText('Ava'))
    await pressControl('Next')
    await screen.findByText(CHECKING_TITLE)
    return server
  }

  test('the participants cannot be changed', async () => {
    await loseRegistrationResponse()

    expect(screen.getByRole('checkbox', { name: /Theo/ })).toBeDisabled()
  })

  test('the checkout continues with the hold that the look-up finds', async () => {
    const server = await loseRegistrationResponse()

    server.reportApplied('createOrder', { ...createCheckout(), unavailable: [] })

    expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen()
  })
})

test('more people than spots join the waitlist together', async () => {
  const requests = mockCheckoutWrite('POST /orders')
  mockCheckout(createWaitlistedCheckout(2))
  await startProgram(createProgram({ spotsLeft: 1 }))

  fireEvent.press(screen.getByText('Ava'))
  fireEvent.press(screen.getByText('Theo'))
  await pressControl('Join waitlist')

  expect(await screen.findByText("You're #2 on the waitlist")).toBeOnTheScreen()
  expect(requests[0].body).toMatchObject({ items: [{ joinWaitlist: true }] })
})

test('offers the waitlist when another household takes the last spot first', async () => {
  mockErrorResponse('POST /orders', 409, { code: 'full', message: 'This is full.' })
  await startProgram()

  fireEvent.press(screen.getByText('Ava'))
  await pressControl('Next')

  expect(await screen.findByText('This is full.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Join waitlist')).toBeOnTheScreen()
})

test('a free RSVP with a quantity is confirmed in one step', async () => {
  const requests = mockCheckoutWrite('POST /orders')
  mockCheckout(createConfirmedCheckout({ kind: 'event' }))
  await startEvent(0)

  await pressControl('Increase Ava')
  await pressControl('Increase Ava')
  await pressControl('Confirm RSVP')

  expect(await screen.findByText('See you there!')).toBeOnTheScreen()
  expect(requests[0].body).toMatchObject({
    items: [{ participants: [{ personId: 'person-ava', quantity: 2 }] }],
  })
})

test("a paid event totals the chosen tickets at the household's price", async () => {
  await startEvent(750, 450)

  await pressControl('Increase Ava')
  await pressControl('Increase Ava')
  await pressControl('Increase Theo')

  expect(screen.getByText('$13.50')).toBeOnTheScreen()
})

test('the total omits a person of the draft who is no longer eligible', () => {
  const quantities = { [ava.id]: 1, [theo.id]: 1 }

  expect(calculateTotalCents([ava, ineligibleTheo], quantities)).toBe(ava.spotPriceCents)
})

import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { createCard } from '../../testing/factories/billing'
import { createRegistration } from '../../testing/factories/registrations'
import {
  createQuote,
  createRentalDay,
  createSlot,
  createSpace,
  SCOREBOARD,
} from '../../testing/factories/rentals'
import { createMe } from '../../testing/factories/users'
import { fillCardForm } from '../../testing/fillCardForm'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import {
  mockPendingResponse,
  mockErrorResponse,
  mockResponse,
  mockRoute,
} from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { RentalRequestScreen } from './RentalRequestScreen'

const params = { spaceId: 'space-court', startsAt: createQuote().startsAt, hourCount: 2 }

function renderRequest(me = createMe()) {
  const route = { key: 'request', name: 'RentalRequest', params } as const
  return renderWithProviders(<RentalRequestScreen route={route} />, { me })
}

function mockAcceptedRequest() {
  return mockResponse('POST /rentals', createRegistration({ kind: 'rental', status: 'requested' }))
}

async function fillForm({ purpose = 'Pickup basketball', headcount = '10' } = {}) {
  fireEvent.changeText(await screen.findByLabelText("What's it for?"), purpose)
  fireEvent.changeText(screen.getByLabelText('How many people?'), headcount)
}

async function submitForm() {
  await waitFor(() => expect(screen.getByLabelText('Send request')).toBeEnabled())
  fireEvent.press(screen.getByLabelText('Send request'))
}

beforeEach(() => {
  mockCurrentTime('2027-01-12T15:00:00Z')
  mockResponse('GET /spaces/:id', createSpace())
  mockResponse('GET /spaces/:id/quote', createQuote())
  mockResponse('GET /cards', [createCard()])
})

test('a request carries the form, the saved card and the amounts shown', async () => {
  const requests = mockAcceptedRequest()
  await renderRequest()
  await fillForm()

  await submitForm()

  expect(await screen.findByText('Request sent')).toBeOnTheScreen()
  expect(requests[0].body).toEqual({
    ...params,
    purpose: 'Pickup basketball',
    headcount: 10,
    extraIds: [],
    paymentOption: 'deposit',
    expectedTotalCents: 7000,
    expectedDueOnApprovalCents: 1750,
    cardId: 'card-visa',
  })
})

// A placeholder is clipped at large text sizes.
test('the example purposes are text that wraps', async () => {
  await renderRequest()

  expect(await screen.findByText(/a birthday party/)).toBeOnTheScreen()
})

test('choosing an extra shows the total that the server quotes for it', async () => {
  await renderRequest()
  const checkbox = await screen.findByText('Scoreboard')
  const requests = mockResponse('GET /spaces/:id/quote', createQuote({ totalCents: 8500 }))

  fireEvent.press(checkbox)

  expect(await screen.findByText('$85.00')).toBeOnTheScreen()
  expect(requests[0].url.searchParams.getAll('extraIds')).toEqual([SCOREBOARD.id])
})

test('the deposit option names the remainder and its due date', async () => {
  await renderRequest()

  expect(await screen.findByText('$17.50 on approval, $52.50 by Jan 16')).toBeOnTheScreen()
})

test('the full amount can be chosen', async () => {
  const requests = mockAcceptedRequest()
  await renderRequest()
  await fillForm()

  fireEvent.press(screen.getByText('Pay in full'))
  await submitForm()

  await screen.findByText('Request sent')
  expect(requests[0].body).toMatchObject({ paymentOption: 'full' })
})

test.each([
  [{ purpose: ' ' }, "Tell the branch what you're planning."],
  [{ headcount: '0' }, 'Enter a number from 1 to 20.'],
  [{ headcount: '21' }, 'Enter a number from 1 to 20.'],
  [{ headcount: '2.5' }, 'Enter a number from 1 to 20.'],
])('%j shows "%s"', async (values, expected) => {
  await renderRequest()
  await fillForm(values)

  await submitForm()

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('a new card is saved for the charge on approval', async () => {
  mockResponse('GET /cards', [])
  mockResponse('POST /cards', createCard({ id: 'card-single-use' }))
  mockResponse('PUT /cards/card-single-use/saved', createCard({ id: 'card-new' }))
  const requests = mockAcceptedRequest()
  await renderRequest()
  await fillForm()
  await fillCardForm()

  await submitForm()

  await screen.findByText('Request sent')
  expect(requests[0].body).toMatchObject({ cardId: 'card-new' })
})

test('no card is asked for without a gateway', async () => {
  const requests = mockAcceptedRequest()
  await renderRequest(createMe({ features: ['rentals'] }))
  await fillForm()
  expect(screen.queryByText('Pay with')).toBeNull()

  await submitForm()

  await screen.findByText('Request sent')
  expect(requests[0].body).toMatchObject({ cardId: null })
})

test('a taken time is not selected while the slots still show it as free', async () => {
  mockErrorResponse('POST /rentals', 409, { code: 'slot_unavailable', message: 'Taken.' })
  const slots = [14, 15, 16].map((hour) => createSlot('2027-01-16', hour))
  mockResponse('GET /spaces/:id/availability', [createRentalDay('2027-01-16', { slots })])
  await renderRequest()
  await fillForm()
  await submitForm()

  fireEvent.press(await screen.findByText('Change time'))
  fireEvent.press(await screen.findByLabelText('4 PM'))

  expect(await screen.findByText('Use 4:00 – 5:00 PM')).toBeOnTheScreen()
})

test('a taken time can be changed without losing the form', async () => {
  mockErrorResponse('POST /rentals', 409, {
    code: 'slot_unavailable',
    message: 'That time is taken.',
  })
  const freeSlot = createSlot('2027-01-16', 9)
  mockResponse('GET /spaces/:id/availability', [
    createRentalDay('2027-01-16', { slots: [freeSlot] }),
  ])
  await renderRequest()
  await fillForm()
  await submitForm()

  fireEvent.press(await screen.findByText('Change time'))
  fireEvent.press(await screen.findByLabelText('9 AM'))
  fireEvent.press(await screen.findByText('Use 9:00 – 10:00 AM'))
  const requests = mockAcceptedRequest()
  await submitForm()

  await screen.findByText('Request sent')
  expect(requests[0].body).toMatchObject({
    startsAt: freeSlot.startsAt,
    hourCount: 1,
    purpose: 'Pickup basketball',
  })
})

test('a changed price replaces the total shown', async () => {
  mockErrorResponse('POST /rentals', 409, {
    code: 'price_changed',
    message: 'The total has changed.',
  })
  await renderRequest()
  await fillForm()
  mockResponse('GET /spaces/:id/quote', createQuote({ totalCents: 8000 }))

  await submitForm()

  expect(await screen.findByText('$80.00')).toBeOnTheScreen()
  expect(screen.getByText('The total has changed.')).toBeOnTheScreen()
})

describe('after a lost response', () => {
  async function loseRentalResponse() {
    const server = mockLostResponse('POST /rentals')
    await renderRequest()
    await fillForm()
    await submitForm()
    await screen.findByText(CHECKING_TITLE)
    return server
  }

  test('the time cannot be changed', async () => {
    await loseRentalResponse()

    expect(screen.getByText('Change')).toBeDisabled()
  })

  test('the request that the look-up finds replaces the form', async () => {
    const server = await loseRentalResponse()

    server.reportApplied(
      'createRental',
      createRegistration({ kind: 'rental', status: 'requested' }),
    )

    await waitFor(() => expect(screen.queryByLabelText('Send request')).not.toBeOnTheScreen())
  })
})

test.each([
  ['2027-01-14T20:00:00Z', /cancel at no cost until Jan 14, 2:00 PM/],
  ['2027-01-11T20:00:00Z', /an approved rental can't be cancelled/],
])('the cancellation deadline %s is explained', async (cancelDeadline, expected) => {
  mockResponse('GET /spaces/:id/quote', createQuote({ cancelDeadline }))

  await renderRequest()

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test('a skeleton shows while the quote loads', async () => {
  const { requests } = mockPendingResponse('GET /spaces/:id/quote')

  await renderRequest()
  await waitFor(() => expect(requests).toHaveLength(1))

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('a failed quote can be retried', async () => {
  mockRoute('GET /spaces/:id/quote', () => new HttpResponse(null, { status: 500 }))
  await renderRequest()
  const retryButton = await screen.findByText('Retry')
  mockResponse('GET /spaces/:id/quote', createQuote())

  fireEvent.press(retryButton)

  expect(await screen.findByText('2 hours × $35.00')).toBeOnTheScreen()
})

test('Send request is disabled offline', async () => {
  const app = await renderRequest()
  await screen.findByText('Pay with')

  await app.setOnline(false)

  expect(screen.getByLabelText('Send request')).toBeDisabled()
})

test('a space without approval is booked at once', async () => {
  mockResponse('GET /spaces/:id', createSpace({ isApprovedInstantly: true }))
  mockResponse('POST /rentals', createRegistration({ kind: 'rental', status: 'approved' }))
  await renderRequest()
  await fillForm()
  await waitFor(() => expect(screen.getByLabelText('Book now')).toBeEnabled())

  fireEvent.press(screen.getByLabelText('Book now'))

  expect(await screen.findByText("It's yours")).toBeOnTheScreen()
})

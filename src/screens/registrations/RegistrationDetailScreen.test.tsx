import { fireEvent, screen } from '@testing-library/react-native'

import type { RegistrationResponse, RentalDetails } from '../../api/generated'
import { createParticipant, createRegistration } from '../../testing/factories/registrations'
import { pressButton } from '../../testing/interactions'
import { mockPendingResponse, mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { RegistrationDetailScreen } from './RegistrationDetailScreen'

type Overrides = Partial<RegistrationResponse>

const OFFER = { status: 'waitlisted', waitlistOfferExpiresAt: '2099-01-10T18:00:00Z' } as const

function renderScreen() {
  const params = { registrationId: 'registration-1' }
  return renderWithProviders(
    <RegistrationDetailScreen route={{ key: 'detail', name: 'RegistrationDetail', params }} />,
  )
}

async function renderDetail(overrides: Overrides = {}) {
  mockResponse('GET /registrations/:id', createRegistration(overrides))
  const app = await renderScreen()
  await screen.findByText('Power Cycle')
  return app
}

beforeEach(() => {
  mockPendingResponse('GET /registrations/:id/checkout')
})

describe('content', () => {
  test('shows the date, location, participants and what to bring', async () => {
    await renderDetail({ whatToBring: 'A towel' })

    expect(screen.getByText('Tuesday, January 13, 2099')).toBeOnTheScreen()
    expect(screen.getByText('Studio B · Riverside')).toBeOnTheScreen()
    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen()
    expect(screen.getByText('A towel')).toBeOnTheScreen()
  })

  test.each<[string, Overrides]>([
    ['Accept by Jan 10, 12:00 PM', OFFER],
    ['Choose who takes it by Jan 10', { ...OFFER, offeredSpotCount: 1, canDecline: true }],
    ['A last-minute spot opened', { canDecline: true }],
    ['The waitlist closed when this started', { status: 'waitlisted', waitlistOutcome: 'closed' }],
    ["wasn't accepted in time", { status: 'cancelled', waitlistOutcome: 'offer_expired' }],
    [
      'Dana is booked for Yoga',
      { status: 'waitlisted', waitlistWarning: 'Dana is booked for Yoga.' },
    ],
    ['Your answers are saved', { status: 'draft', canResume: true }],
    ['held for you until', { status: 'pending_payment', holdExpiresAt: '2099-01-10T18:00:00Z' }],
    ['no need to pay again', { status: 'pending_payment', holdExpiresAt: null }],
    ["we'll book it for you", { status: 'waitlisted' }],
    ['Riverside is reviewing your request', { kind: 'rental', status: 'requested' }],
    ["Riverside couldn't approve", { kind: 'rental', status: 'declined' }],
    ['Riverside had to cancel', { status: 'cancelled', isCancelledByBranch: true }],
  ])('explains the status: %s', async (expectedText, overrides) => {
    await renderDetail(overrides)

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen()
  })

  test.each<[string, Overrides]>([
    ["Who's going", { status: 'confirmed' }],
    ['On the waitlist', { status: 'waitlisted' }],
    ['Participants', { status: 'waitlisted', waitlistOutcome: 'closed' }],
    ['Participants', { status: 'draft' }],
    ['Participants', { status: 'cancelled' }],
  ])('lists the people under "%s" for %j', async (expectedHeading, overrides) => {
    await renderDetail(overrides)

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  })

  test("a program's summary shows its weekday and time", async () => {
    const meetings = [10, 17].map((day) => ({
      ...createRegistration().meetings[0],
      id: `session-${day}`,
      startsAt: `2099-01-${day}T15:00:00Z`,
      endsAt: `2099-01-${day}T16:00:00Z`,
    }))

    await renderDetail({ kind: 'program', meetings })

    expect(screen.getByText('Saturdays · 9:00 – 10:00 AM 2 sessions')).toBeOnTheScreen()
  })

  test("View all lists the rest of a program's meetings", async () => {
    const meetings = [10, 11, 12, 13].map((day) => ({
      ...createRegistration().meetings[0],
      id: `session-${day}`,
      startsAt: `2099-01-${day}T18:00:00Z`,
    }))
    await renderDetail({ kind: 'program', meetings })

    await pressButton('View all: Upcoming sessions')

    expect(screen.getByText('Tuesday, Jan 13')).toBeOnTheScreen()
  })

  test('the invoice row shows the amount due', async () => {
    await renderDetail({ invoiceId: 'invoice-1', totalCents: 7000, balanceCents: 5250 })

    expect(screen.getByRole('button', { name: /Invoice/ })).toHaveTextContent(/\$52\.50 due/)
  })

  test('a device without a maps app says so', async () => {
    const { services } = await renderDetail()
    services.links.openMap.mockResolvedValue(false)

    fireEvent.press(screen.getByRole('link', { name: /Riverside/ }))

    expect(await screen.findByText(/no maps app/)).toBeOnTheScreen()
  })

  test('a skeleton shows while loading', async () => {
    mockPendingResponse('GET /registrations/:id')

    await renderScreen()

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
  })

  test("an unknown id shows the server's message", async () => {
    mockErrorResponse('GET /registrations/:id', 404, { code: 'not_found', message: 'Not found.' })

    await renderScreen()

    expect(await screen.findByText('Not found.')).toBeOnTheScreen()
  })
})

describe('cancellation', () => {
  test.each<[string, string, Overrides]>([
    ['Cancel booking', 'Booking cancelled', {}],
    ['Leave waitlist', 'You left the waitlist', { status: 'waitlisted' }],
    ['Decline offer', 'Offer declined', OFFER],
    ['Discard registration', 'Registration discarded', { status: 'draft' }],
    ['Withdraw request', 'Request withdrawn', { kind: 'rental', status: 'requested' }],
  ])('"%s" cancels the registration once confirmed', async (label, expectedMessage, overrides) => {
    const requests = mockResponse('POST /registrations/registration-1/cancel', {})
    await renderDetail(overrides)

    await pressButton(label)
    await pressButton(/^Yes/)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(requests).toHaveLength(1)
  })

  test('the confirmation names the refund', async () => {
    await renderDetail({ kind: 'program', cancelRefundCents: 8000 })

    await pressButton('Cancel registration')

    expect(await screen.findByText("You'll be refunded $80.00")).toBeOnTheScreen()
  })

  test('an error response shows in the sheet', async () => {
    const error = { code: 'cancel_deadline_passed', message: 'The deadline has passed.' }
    mockErrorResponse('POST /registrations/:id/cancel', 409, error)
    await renderDetail()

    await pressButton('Cancel booking')
    await pressButton('Yes, cancel')

    expect(await screen.findByText(error.message)).toBeOnTheScreen()
  })

  test("Cancel is disabled with the server's reason", async () => {
    await renderDetail({ canCancel: false, cancelDisabledReason: 'It starts in under 2 hours.' })

    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled()
    expect(screen.getByText('It starts in under 2 hours.')).toBeOnTheScreen()
  })

  test('the member can call the branch after the deadline', async () => {
    const { services } = await renderDetail({ canCancel: false, cancelDisabledReason: 'Too late.' })

    await pressButton('Call Riverside')

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:+13125550100')
  })

  test('Cancel is disabled offline', async () => {
    const app = await renderDetail()

    app.setOnline(false)

    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled()
  })

  test('a cancelled registration has no Cancel button', async () => {
    await renderDetail({ status: 'cancelled', canCancel: false })

    expect(screen.queryByRole('button', { name: /Cancel/ })).not.toBeOnTheScreen()
  })
})

describe('withdrawal', () => {
  const ava = createParticipant({ id: 'person-ava', firstName: 'Ava', withdrawalRefundCents: 4000 })
  const program: Overrides = {
    kind: 'program',
    canWithdraw: true,
    participants: [createParticipant(), ava],
  }

  test("the confirmation names that participant's refund", async () => {
    await renderDetail(program)

    await pressButton('Withdraw Ava')

    expect(await screen.findByText("You'll be refunded $40.00")).toBeOnTheScreen()
  })

  test('confirming withdraws that participant', async () => {
    const requests = mockResponse('DELETE /registrations/:id/participants/person-ava', {})
    await renderDetail(program)

    await pressButton('Withdraw Ava')
    await pressButton('Yes, withdraw')

    expect(await screen.findByText('Ava was withdrawn')).toBeOnTheScreen()
    expect(requests).toHaveLength(1)
  })
})

describe('rental', () => {
  const rental: RentalDetails = {
    purpose: "Ava's birthday",
    headcount: 14,
    hourCount: 2,
    hourlyCents: 3500,
    spaceCents: 7000,
    extras: [{ name: 'Party host', priceCents: 3000 }],
    priceCents: 10000,
    paymentOption: 'deposit',
    dueOnApprovalCents: 2500,
    declineReason: null,
  }

  test('a rental shows its purpose, extras and total', async () => {
    await renderDetail({ kind: 'rental', status: 'approved', rental })

    expect(screen.getByText("Ava's birthday")).toBeOnTheScreen()
    expect(screen.getByText('Party host')).toBeOnTheScreen()
    expect(screen.getByText('$100.00')).toBeOnTheScreen()
  })

  test('a request names the amount due on approval', async () => {
    await renderDetail({ kind: 'rental', status: 'requested', rental })

    expect(screen.getByText('$25.00 deposit due on approval')).toBeOnTheScreen()
  })

  test("a declined request shows the branch's reason", async () => {
    const declineReason = 'The floor is being refinished.'

    await renderDetail({ kind: 'rental', status: 'declined', rental: { ...rental, declineReason } })

    expect(screen.getByText(declineReason)).toBeOnTheScreen()
  })
})

test('declining a partial offer keeps the entry on the waitlist', async () => {
  const requests = mockResponse('POST /registrations/registration-1/decline', {})
  await renderDetail({ ...OFFER, offeredSpotCount: 1, canDecline: true })

  fireEvent.press(screen.getByText('Keep waiting'))
  fireEvent.press(await screen.findByText('Yes, keep waiting'))

  await screen.findByText("You're still on the waitlist")
  expect(requests).toHaveLength(1)
})

describe('a cancelled purchase', () => {
  const CANCELLED = { status: 'cancelled', invoiceId: 'invoice-1', totalCents: 14000 } as const

  test('shows its refund in place of the total', async () => {
    await renderDetail({ ...CANCELLED, refundedCents: 14000 })

    expect(screen.getByText('$140.00 refunded')).toBeOnTheScreen()
    expect(screen.queryByText('$140.00')).toBeNull()
  })

  test('promises no refund when the payment was kept', async () => {
    await renderDetail({ ...CANCELLED, paidCents: 14000, isCancelledByBranch: true })

    expect(screen.getByText(/refunded/)).toHaveTextContent('$140.00 paid, not refunded')
  })
})

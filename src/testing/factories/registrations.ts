import type {
  RegistrationParticipant,
  RegistrationResponse,
  ScheduleItem,
  TicketResponse,
} from '../../api/generated'
import { createBranch, createPerson } from './users'

/** Far enough ahead to be upcoming whenever the tests run. */
const MEETING_TIMES = { startsAt: '2099-01-13T18:00:00Z', endsAt: '2099-01-13T18:45:00Z' }

const BOOKING = {
  ...MEETING_TIMES,
  kind: 'class',
  refId: 'class-1',
  status: 'confirmed',
  title: 'Power Cycle',
  category: 'cycling',
  branch: createBranch(),
  participants: [createParticipant()],
  waitlistPosition: null,
  waitlistOfferExpiresAt: null,
} satisfies Partial<RegistrationResponse>

export function createRegistration(
  overrides: Partial<RegistrationResponse> = {},
): RegistrationResponse {
  return {
    ...BOOKING,
    id: 'registration-1',
    motif: 'cycling',
    householdId: 'household-whitfield',
    meetings: [{ ...MEETING_TIMES, id: 'session-1', room: 'Studio B', instructor: 'Jamal King' }],
    whatToBring: '',
    participantIds: BOOKING.participants.map(({ id }) => id),
    tickets: [],
    rental: null,
    invoiceId: null,
    totalCents: 0,
    paidCents: 0,
    refundedCents: 0,
    balanceCents: 0,
    offeredSpotCount: null,
    waitlistOutcome: null,
    waitlistWarning: null,
    holdExpiresAt: null,
    cancelDeadline: '2099-01-13T16:00:00Z',
    canCancel: true,
    cancelDisabledReason: null,
    cancelCreditCents: 0,
    cancelRefundCents: 0,
    cancelLostDiscountCents: 0,
    canTransfer: false,
    group: null,
    orderId: null,
    plan: null,
    canWithdraw: false,
    canResume: false,
    canAcceptOffer: false,
    canDecline: false,
    isCancelledByBranch: false,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  }
}

export function createScheduleItem(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  return {
    ...BOOKING,
    registrationId: 'registration-1',
    sessionId: 'session-1',
    room: 'Studio B',
    participants: [{ ...createPerson(), quantity: 1 }],
    spotCount: 1,
    ...overrides,
  }
}

export function createParticipant(
  overrides: Partial<RegistrationParticipant> = {},
): RegistrationParticipant {
  return {
    ...createPerson(),
    quantity: 1,
    withdrawalCreditCents: 0,
    withdrawalRefundCents: 0,
    withdrawalLostDiscountCents: 0,
    ...overrides,
  }
}

export function createTicket(overrides: Partial<TicketResponse> = {}): TicketResponse {
  return {
    id: 'ticket-1',
    personId: 'person-dana',
    code: 'q3Zt8mVb1LxK0pRw7YcN2A',
    scannedAt: null,
    ...overrides,
  }
}

/** Returns a confirmed event with one ticket for Dana and one for Ava. */
export function createEventRegistration(
  overrides: Partial<RegistrationResponse> = {},
): RegistrationResponse {
  const ava = createParticipant({ id: 'person-ava', firstName: 'Ava', colorIndex: 2 })
  return createRegistration({
    kind: 'event',
    title: 'Family Movie Night',
    participants: [createParticipant(), ava],
    tickets: [createTicket(), createTicket({ id: 'ticket-2', personId: ava.id })],
    ...overrides,
  })
}

import type {
  CheckoutItem,
  CheckoutParticipant,
  CheckoutState,
  ParticipantForm,
  RegistrationResponse,
} from '../../api/generated'
import { createHealthRecord } from './family'
import { createRegistration } from './registrations'
import { createPerson } from './users'

export type CheckoutOverrides = Partial<Omit<CheckoutState, 'registration'>> & {
  registration?: Partial<RegistrationResponse>
}

/** Creates a signed form. */
export function createParticipantForm(overrides: Partial<ParticipantForm> = {}): ParticipantForm {
  return {
    formId: 'form-waiver',
    version: 1,
    title: 'Liability waiver',
    body: 'Physical activity carries a risk of injury.',
    isAnnual: false,
    questions: [],
    lastAnswers: {},
    signature: {
      id: 'signature-1',
      registrationId: 'registration-1',
      personId: createPerson().id,
      formId: 'form-waiver',
      answers: {},
      signedName: 'Dana Whitfield',
      signedAt: '2027-01-04T15:00:00Z',
    },
    ...overrides,
  }
}

export function createCheckoutParticipant(
  overrides: Partial<CheckoutParticipant> = {},
): CheckoutParticipant {
  const id = overrides.id ?? 'person-ava'
  return {
    ...createPerson({ id, firstName: 'Ava' }),
    quantity: 1,
    amountCents: 4000,
    forms: [createParticipantForm()],
    health: createHealthRecord({
      personId: id,
      allergies: ['Peanuts'],
      medications: [],
      conditions: '',
    }),
    isHealthConfirmed: true,
    ...overrides,
  }
}

export function createCheckoutItem(
  { id, participants }: RegistrationResponse,
  extras: CheckoutItem['extras'] = [],
): CheckoutItem {
  return {
    registrationId: id,
    isAdditional: false,
    extras,
    participants: participants.map((person) => ({ personId: person.id, extraIds: [] })),
  }
}

/** Creates a 15-minute hold on Ava's spot in `createProgram()` that is ready to pay. */
export function createCheckout({
  registration,
  ...overrides
}: CheckoutOverrides = {}): CheckoutState {
  const participants = overrides.participants ?? [createCheckoutParticipant()]
  const primaryRegistration = createRegistration({
    orderId: 'order-1',
    kind: 'program',
    refId: 'program-1',
    title: 'Winter Basketball',
    status: 'pending_payment',
    canResume: true,
    participants: participants.map((item) => ({
      ...item,
      withdrawalCreditCents: 0,
      withdrawalRefundCents: 0,
      withdrawalLostDiscountCents: 0,
    })),
    ...registration,
  })
  return {
    orderId: 'order-1',
    registration: primaryRegistration,
    registrations: [primaryRegistration],
    items: (overrides.registrations ?? [primaryRegistration]).map((item) =>
      createCheckoutItem(item),
    ),
    adjustments: [],
    promoCode: null,
    deposit: null,
    opensAt: null,
    step: 'review',
    steps: ['participants', 'forms', 'health', 'review', 'payment'],
    participants,
    unitPriceCents: 4000,
    totalCents: 4000,
    paymentMode: 'card',
    serverTime: '2027-01-04T15:00:00Z',
    holdExpiresAt: '2027-01-04T15:15:00Z',
    ...overrides,
  }
}

export function createDraftCheckout(overrides: CheckoutOverrides = {}): CheckoutState {
  return createCheckout({
    step: 'participants',
    holdExpiresAt: null,
    registration: { status: 'draft' },
    ...overrides,
  })
}

export function createConfirmedCheckout(registration: Partial<RegistrationResponse> = {}) {
  return createCheckout({
    step: 'confirmed',
    holdExpiresAt: null,
    registration: { status: 'confirmed', canResume: false, ...registration },
  })
}

export function createWaitlistedCheckout(waitlistPosition: number): CheckoutState {
  return createCheckout({
    step: 'waitlisted',
    holdExpiresAt: null,
    registration: { status: 'waitlisted', canResume: false, waitlistPosition },
  })
}

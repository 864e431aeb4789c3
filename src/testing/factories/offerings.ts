import type { EventResponse, OfferingRegistration, ProgramDetail } from '../../api/generated'
import { createPage } from './pages'
import { createBranch, createPerson } from './users'

const OFFERING = {
  branchId: createBranch().id,
  branch: createBranch(),
  description: '',
  whatToBring: '',
  room: 'Main Gym',
  startsAt: '2099-01-24T15:00:00Z',
  capacity: 20,
  spotsLeft: 11,
  waitlistCount: 0,
  availability: 'open',
  registrationOpensAt: null,
  cancelDeadline: '2099-01-17T15:00:00Z',
  meetingPatterns: [{ weekdays: [6], startTime: '09:00', endTime: '10:00', endDayOffset: 0 }],
  registrations: [],
} satisfies Partial<EventResponse>

export function createProgram(overrides: Partial<ProgramDetail> = {}): ProgramDetail {
  return {
    ...OFFERING,
    id: 'program-1',
    name: 'Winter Basketball',
    category: 'sports',
    endsAt: '2099-03-14T15:00:00Z',
    startDate: '2099-01-24',
    endDate: '2099-03-14',
    meetingCount: 8,
    meetings: [],
    minAgeMonths: null,
    maxAgeMonths: null,
    minAge: 6,
    maxAge: 12,
    priceCents: 4000,
    checkoutSteps: ['participants', 'forms', 'health', 'review', 'payment'],
    enrolled: 9,
    group: null,
    formIds: ['form-waiver'],
    formTitles: ['Liability waiver'],
    siblingDiscountPercent: 0,
    extras: [],
    depositCents: null,
    balanceDueDate: '2027-01-23',
    membershipTypesAllowed: [],
    photoUrl: null,
    motif: 'sports',
    ...overrides,
  }
}

export function createEvent(overrides: Partial<EventResponse> = {}): EventResponse {
  return {
    ...OFFERING,
    id: 'event-1',
    title: 'Pancake Breakfast',
    category: 'community',
    endsAt: '2099-01-24T16:00:00Z',
    meetingCount: 1,
    minAgeMonths: null,
    maxAgeMonths: null,
    minAge: null,
    maxAge: null,
    priceCents: 0,
    checkoutSteps: ['participants'],
    sold: 9,
    ...overrides,
  }
}

export function createOfferingPage<Item>(items: Item[], totalCount = items.length) {
  return { ...createPage(items), totalCount }
}

export function createOfferingRegistration(
  overrides: Partial<OfferingRegistration> = {},
): OfferingRegistration {
  return {
    id: 'registration-1',
    status: 'confirmed',
    participants: [{ ...createPerson(), quantity: 1 }],
    waitlistPosition: null,
    canResume: false,
    canAcceptOffer: false,
    offeredSpotCount: null,
    ...overrides,
  }
}

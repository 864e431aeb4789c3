import type {
  ClassBooking,
  ClassSession,
  OfferingEligibility,
  WeeklyBookingResponse,
  WeeklyDate,
} from '../../api/generated'
import { createBranch, createPerson } from './users'

export function createClassSession(overrides: Partial<ClassSession> = {}): ClassSession {
  const branch = createBranch()
  return {
    id: 'class-1',
    branchId: branch.id,
    branch,
    title: 'Power Cycle',
    description: 'Climbs and sprints set to music.',
    category: 'cycling',
    whatToBring: 'Water and a towel',
    instructor: 'Jamal King',
    room: 'Studio B',
    startsAt: '2099-01-13T18:00:00Z',
    endsAt: '2099-01-13T18:45:00Z',
    durationMin: 45,
    regularInstructor: null,
    minAgeMonths: null,
    maxAgeMonths: null,
    minAge: 14,
    maxAge: null,
    capacity: 20,
    booked: 18,
    spotsLeft: 2,
    waitlistCount: 0,
    availability: 'open',
    registrationOpensAt: null,
    cancelDeadline: '2099-01-13T16:00:00Z',
    isPastCancelDeadline: false,
    bookings: [],
    isFavorite: false,
    isInstructorFavorite: false,
    canBookWeekly: false,
    weeklyBookings: [],
    ...overrides,
  }
}

export function createClassBooking(overrides: Partial<ClassBooking> = {}): ClassBooking {
  return {
    registrationId: 'registration-1',
    person: createPerson(),
    status: 'confirmed',
    waitlistPosition: null,
    waitlistOutcome: null,
    waitlistWarning: null,
    canDecline: false,
    canCancel: true,
    cancelDisabledReason: null,
    ...overrides,
  }
}

export function createEligibility(
  overrides: Partial<OfferingEligibility> = {},
): OfferingEligibility {
  return {
    ...createPerson(),
    age: 38,
    isEligible: true,
    reasonCode: null,
    reason: null,
    waitlistWarning: null,
    spotPriceCents: 4000,
    ...overrides,
  }
}

export function createWeeklyDate(overrides: Partial<WeeklyDate> = {}): WeeklyDate {
  return {
    classId: 'class-1',
    startsAt: '2099-01-13T18:00:00Z',
    status: 'pending',
    booksAt: '2099-01-06T18:00:00Z',
    canSkip: true,
    canRestore: false,
    ...overrides,
  }
}

export function createWeeklyBooking(
  overrides: Partial<WeeklyBookingResponse> = {},
): WeeklyBookingResponse {
  return {
    id: 'weekly-1',
    person: createPerson(),
    weekday: 2,
    isPaused: false,
    title: 'Power Cycle',
    branch: createBranch(),
    dates: [createWeeklyDate()],
    ...overrides,
  }
}

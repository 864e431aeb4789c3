import type {
  AttendanceResponse,
  RosterPerson,
  RosterResponse,
  SafetySheetResponse,
  SessionResponse,
  UserResponse,
} from '../../api/generated'
import { createContactSummary } from './family'
import { createBranch, createMe } from './users'

const HOUR_MS = 3_600_000

export function createVolunteer(overrides: Partial<UserResponse> = {}): UserResponse {
  return createMe({
    roles: ['member', 'volunteer'],
    features: ['classes', 'attendance', 'incidents', 'tasks'],
    staffBranch: createBranch(),
    ...overrides,
  })
}

/** Creates an assigned one-hour session that starts `startsInHours` from now. */
export function createSession({
  startsInHours = 0,
  ...overrides
}: Partial<SessionResponse> & { startsInHours?: number } = {}): SessionResponse {
  const getTime = (hours: number) =>
    new Date(Date.now() + (startsInHours + hours) * HOUR_MS).toISOString()
  return {
    id: 'session-1',
    title: 'Swim Lessons 3',
    room: 'Teaching Pool',
    startsAt: getTime(0),
    endsAt: getTime(1),
    timezone: 'America/Chicago',
    isAssigned: true,
    hasRoster: true,
    participantCount: 3,
    markedCount: 0,
    submittedAt: null,
    cancelledAt: null,
    opensAt: getTime(-9),
    editDeadline: getTime(25),
    canSendMessage: false,
    safetySheetWindow: { opensAt: getTime(-24), closesAt: getTime(25) },
    ...overrides,
  }
}

export function createRosterPerson(
  firstName: string,
  lastName: string,
  overrides: Partial<RosterPerson> = {},
): RosterPerson {
  return {
    id: `person-${firstName.toLowerCase()}`,
    firstName,
    lastName,
    householdId: `household-${lastName}`,
    isMinor: true,
    isEnrolled: true,
    extras: [],
    aftercareEndsAt: null,
    absenceNote: null,
    ...overrides,
  }
}

export function createRoster(overrides: Partial<RosterResponse> = {}): RosterResponse {
  return {
    session: createSession(),
    persons: [
      createRosterPerson('Ava', 'Whitfield'),
      createRosterPerson('Ben', 'Castillo'),
      createRosterPerson('Chloe', 'Núñez'),
    ],
    attendance: [],
    classSpots: null,
    ...overrides,
  }
}

export function createAttendance(overrides: Partial<AttendanceResponse> = {}): AttendanceResponse {
  return {
    sessionId: 'session-1',
    personId: 'person-ava',
    revision: 1,
    mark: 'present',
    takenBy: 'user-dana',
    takenAt: new Date().toISOString(),
    pickup: null,
    ...overrides,
  }
}

export function createSafetySheet(
  overrides: Partial<SafetySheetResponse> = {},
): SafetySheetResponse {
  return {
    personId: 'person-ava',
    age: 9,
    hasHealthAlert: false,
    allergies: [],
    medications: [],
    conditions: '',
    photoUri: null,
    hasPickupAlert: false,
    isPhoneMissing: false,
    guardians: [],
    otherContacts: [createContactSummary()],
    pickupRestrictions: [],
    formAnswers: [],
    immunizations: [],
    doses: [],
    emergencyContacts: [],
    pickupAdults: [
      { id: 'contact-june', name: 'June Okafor', phone: '(312) 555-0142', relationship: 'Aunt' },
    ],
    ...overrides,
  }
}

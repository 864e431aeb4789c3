import type { BranchResponse, HouseholdMember, UserResponse } from '../../api/generated'

export function createBranch(overrides: Partial<BranchResponse> = {}): BranchResponse {
  return {
    id: 'branch-riverside',
    name: 'Riverside',
    timezone: 'America/Chicago',
    currency: 'USD',
    address: '400 River Road, Chicago, IL 60601',
    phone: '(312) 555-0100',
    hours: 'Daily, 6 AM to 9 PM',
    ...overrides,
  }
}

export function createPerson(overrides: Partial<HouseholdMember> = {}): HouseholdMember {
  return {
    id: 'person-dana',
    firstName: 'Dana',
    lastName: 'Whitfield',
    colorIndex: 0,
    memberNumber: '1000000001',
    relationship: 'self',
    ...overrides,
  }
}

export function createMe(overrides: Partial<UserResponse> = {}): UserResponse {
  const branch = createBranch()
  const person = createPerson()
  return {
    id: 'user-dana',
    version: 1,
    authSubject: 'subject-dana',
    personId: person.id,
    firstName: person.firstName,
    lastName: person.lastName,
    email: 'dana@example.org',
    language: 'en',
    hasChosenLanguage: true,
    roles: ['member'],
    features: ['classes', 'programs', 'events', 'rentals', 'card_payments'],
    householdId: 'household-whitfield',
    phoneRegion: 'US',
    privacyPolicyUrl: null,
    isHouseholdHead: true,
    canBookForDependents: true,
    membershipType: 'Family',
    membershipStatus: 'active',
    homeBranchId: branch.id,
    homeBranch: branch,
    staffBranch: null,
    householdMembers: [person],
    ...overrides,
  }
}

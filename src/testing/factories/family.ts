import type {
  CaregiversResponse,
  ContactResponse,
  ContactSummary,
  HealthRecordResponse,
  HouseholdResponse,
  ImmunizationResponse,
  PersonDetailResponse,
} from '../../api/generated'
import { createBranch } from './users'

export function createHealthRecord(
  overrides: Partial<HealthRecordResponse> = {},
): HealthRecordResponse {
  return {
    personId: 'person-ava',
    allergies: [],
    medications: [],
    conditions: '',
    version: 1,
    updatedAt: null,
    ...overrides,
  }
}

export function createPersonDetail(
  overrides: Partial<PersonDetailResponse> = {},
): PersonDetailResponse {
  return {
    id: 'person-ava',
    version: 1,
    householdId: 'household-whitfield',
    firstName: 'Ava',
    lastName: 'Whitfield',
    colorIndex: 2,
    memberNumber: '1000000003',
    dateOfBirth: '2017-03-04',
    age: 9,
    isMinor: true,
    relationship: 'child',
    gender: null,
    hasEmergencyContact: true,
    canBookForDependents: null,
    canEdit: true,
    canChangePhoto: true,
    canRemove: true,
    loginStatus: null,
    photoUri: null,
    siblings: [],
    health: createHealthRecord(),
    contacts: [],
    knownAdults: [],
    pickupAdults: [],
    pickupRestrictions: [],
    isPhoneMissing: false,
    immunizations: [],
    ...overrides,
  }
}

export function createHousehold(overrides: Partial<HouseholdResponse> = {}): HouseholdResponse {
  return {
    id: 'household-whitfield',
    number: 'H-1001',
    name: 'Whitfield',
    primaryPersonId: 'person-dana',
    branch: createBranch(),
    membershipType: 'Family',
    membershipStatus: 'active',
    maxSize: 8,
    canAddPerson: true,
    persons: [createPersonDetail()],
    ...overrides,
  }
}

export function createContactSummary(): ContactSummary {
  return {
    id: 'contact-june',
    personId: 'person-ava',
    name: 'June Okafor',
    phone: '(312) 555-0142',
    relationship: 'Grandmother',
    isEmergency: true,
    isPickup: true,
  }
}

export function createContact(overrides: Partial<ContactResponse> = {}): ContactResponse {
  return {
    ...createContactSummary(),
    version: 1,
    contactId: 'adult-june',
    adultPersonId: null,
    isRestricted: false,
    otherPersonIds: [],
    otherRights: [],
    ...overrides,
  }
}

export function createImmunization(
  overrides: Partial<ImmunizationResponse> = {},
): ImmunizationResponse {
  return {
    id: 'immunization-mmr',
    version: 1,
    personId: 'person-ava',
    vaccine: 'MMR',
    date: '2022-05-09',
    fileUrl: null,
    fileMediaType: null,
    ...overrides,
  }
}

export function createCaregivers(overrides: Partial<CaregiversResponse> = {}): CaregiversResponse {
  return {
    isMinor: true,
    isPhoneMissing: false,
    contacts: [],
    restrictedContacts: [],
    pickupAdults: [],
    ...overrides,
  }
}

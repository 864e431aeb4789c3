import type {
  MembershipManagement,
  MembershipPreview,
  MembershipResponse,
  MembershipTypeOption,
} from '../../api/generated'

function createTypeOption(
  name: string,
  overrides: Partial<MembershipTypeOption>,
): MembershipTypeOption {
  return {
    id: `type-${name.toLowerCase()}`,
    name,
    maxHouseholdSize: 8,
    amountCents: 7900,
    interval: 'monthly',
    isCurrent: false,
    isTooSmall: false,
    ...overrides,
  }
}

export function createManagement(
  overrides: Partial<MembershipManagement> = {},
): MembershipManagement {
  return {
    currency: 'USD',
    isBilled: true,
    nextCharge: {
      amountCents: 7900,
      dueDate: '2027-02-04',
      interval: 'monthly',
      periodStartsOn: '2027-02-01',
      periodEndsOn: '2027-02-28',
    },
    autopayCard: null,
    unpaidDues: null,
    actions: ['change_type', 'hold', 'cancel'],
    typeOptions: [
      createTypeOption('Adult', { maxHouseholdSize: 1, isTooSmall: true }),
      createTypeOption('Family', { isCurrent: true }),
      createTypeOption('Senior', { maxHouseholdSize: 2 }),
    ],
    maxHoldMonths: 3,
    holdOptions: [
      { startsOn: '2027-02-01', endsOn: '2027-04-30', monthCount: 3 },
      { startsOn: '2027-03-01', endsOn: '2027-04-30', monthCount: 2 },
    ],
    wouldEndOn: '2027-01-31',
    ...overrides,
  }
}

export function createMembership(overrides: Partial<MembershipResponse> = {}): MembershipResponse {
  return {
    typeName: 'Family',
    status: 'active',
    branchName: 'Riverside',
    memberSince: '2019-09-01',
    hasStarted: true,
    coveredNames: ['Dana', 'Ava'],
    isInArrears: false,
    hold: null,
    typeChange: null,
    endsOn: null,
    visits: [
      { month: '2026-12-01', visitCount: 9 },
      { month: '2027-01-01', visitCount: 3 },
    ],
    management: createManagement(),
    ...overrides,
  }
}

export function createOverdueMembership(): MembershipResponse {
  const unpaidDues = { amountCents: 7900, dueDate: '2026-12-04', invoiceIds: ['invoice-dues'] }
  return createMembership({ isInArrears: true, management: createManagement({ unpaidDues }) })
}

export function createPreview(overrides: Partial<MembershipPreview> = {}): MembershipPreview {
  return {
    summary: 'Your membership ends on Jan 31, 2027.',
    effectiveOn: '2027-02-01',
    nextCharge: null,
    bookings: [
      {
        registrationId: 'registration-cycle',
        title: 'Power Cycle',
        startDate: '2027-02-06',
        firstNames: ['Dana'],
        willBeCancelled: true,
      },
    ],
    ...overrides,
  }
}

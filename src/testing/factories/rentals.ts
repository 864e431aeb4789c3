import type { RentalDay, RentalQuote, RentalSlot, SpaceDetail } from '../../api/generated'
import { combineDateAndTime, type CalendarDate } from '../../formatting'
import { createBranch } from './users'

export const SCOREBOARD = { id: 'extra-scoreboard', name: 'Scoreboard', priceCents: 1500 }

export function createSpace(overrides: Partial<SpaceDetail> = {}): SpaceDetail {
  const branch = createBranch()
  return {
    id: 'space-court',
    branchId: branch.id,
    branch,
    type: 'court',
    category: 'sports',
    name: 'Court 2',
    description: '',
    hourlyCents: 3500,
    maxHeadcount: 20,
    extras: [SCOREBOARD],
    lastRentalDate: '2027-07-11',
    requestDisabledReason: null,
    requestDisabledCode: null,
    isApprovedInstantly: false,
    sectionCount: 1,
    sectionUnit: 'section',
    sectionHourlyCents: null,
    ...overrides,
  }
}

/** `hour` is in the branch's time zone. */
export function createSlot(date: CalendarDate, hour: number, isFree = true): RentalSlot {
  const [startsAt, endsAt] = [hour, hour + 1].map((value) =>
    combineDateAndTime(date, `${String(value).padStart(2, '0')}:00`, createBranch().timezone),
  )
  return { startsAt, endsAt, isFree }
}

/** A day that is open from 1 to 6 PM, with 5 PM taken. */
export function createRentalDay(date: CalendarDate, overrides: Partial<RentalDay> = {}): RentalDay {
  const slots = [13, 14, 15, 16, 17].map((hour) => createSlot(date, hour, hour !== 17))
  return { date, slots, closureReasons: [], ...overrides }
}

/** The quote for 2–4 PM on Saturday, January 16, 2027. */
export function createQuote(overrides: Partial<RentalQuote> = {}): RentalQuote {
  return {
    startsAt: createSlot('2027-01-16', 14).startsAt,
    endsAt: createSlot('2027-01-16', 15).endsAt,
    hourCount: 2,
    hourlyCents: 3500,
    spaceCents: 7000,
    extras: [],
    totalCents: 7000,
    depositPercent: 25,
    depositCents: 1750,
    remainderCents: 5250,
    dueOnApprovalCents: { deposit: 1750, full: 7000 },
    cancelDeadline: '2027-01-14T20:00:00Z',
    ...overrides,
  }
}

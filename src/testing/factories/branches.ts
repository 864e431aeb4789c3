import type {
  BranchDay,
  BranchDetail,
  BranchHours,
  PeriodResponse,
  SpaceTimeline,
  TimelineSegment,
} from '../../api/generated'
import { combineDateAndTime } from '../../formatting'
import { createBranch } from './users'

/** A Saturday. */
export const BRANCH_DATE = '2027-01-16'

export const WEEKEND_HOURS = [6, 7].map((weekday) => ({
  weekday,
  opensAt: '07:00',
  closesAt: '20:00',
}))

/** Returns the timestamp of a time at the branch. */
export function getLocalTime(clockTime: string, date = BRANCH_DATE): string {
  return combineDateAndTime(date, clockTime, createBranch().timezone)
}

export function createPeriod(start: string, end: string, date = BRANCH_DATE): PeriodResponse {
  return { startsAt: getLocalTime(start, date), endsAt: getLocalTime(end, date) }
}

/** A branch with only free-text hours. */
export function createBranchDetail(overrides: Partial<BranchDetail> = {}): BranchDetail {
  return { ...createBranch(), weeklyHours: [], ...overrides }
}

export function createBranchHours(overrides: Partial<BranchHours> = {}): BranchHours {
  return {
    branch: createBranchDetail(),
    openPeriods: [],
    knownUntil: '2099-01-01T06:00:00Z',
    closures: [],
    holidays: [],
    ...overrides,
  }
}

/** Open from 7 AM to 8 PM on BRANCH_DATE and the day after. */
export function createWeekendHours(overrides: Partial<BranchHours> = {}): BranchHours {
  return createBranchHours({
    branch: createBranchDetail({ weeklyHours: WEEKEND_HOURS }),
    openPeriods: [createPeriod('07:00', '20:00'), createPeriod('07:00', '20:00', '2027-01-17')],
    ...overrides,
  })
}

export function createSegment(
  start: string,
  end: string,
  freeSectionCount: number,
  overrides: Partial<TimelineSegment> = {},
): TimelineSegment {
  return {
    ...createPeriod(start, end),
    freeSectionCount,
    isClosed: false,
    titles: [],
    ...overrides,
  }
}

/** A pool in which a class takes two lanes from 10:30 to 11:15 AM. */
export function createSpaceTimeline(overrides: Partial<SpaceTimeline> = {}): SpaceTimeline {
  return {
    id: 'space-pool',
    name: 'Lap Pool',
    sectionCount: 6,
    sectionUnit: 'lane',
    hourlyCents: null,
    segments: [
      createSegment('07:00', '10:30', 6),
      createSegment('10:30', '11:15', 4, { titles: ['Aqua Fit'] }),
      createSegment('11:15', '20:00', 6),
    ],
    ...overrides,
  }
}

export function createBranchDay(overrides: Partial<BranchDay> = {}): BranchDay {
  return {
    window: createPeriod('07:00', '20:00'),
    holidayName: null,
    closures: [],
    spaces: [createSpaceTimeline()],
    busyness: [],
    ...overrides,
  }
}

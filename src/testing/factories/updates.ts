import type { BranchUpdateResponse, ClosureResponse } from '../../api/generated'
import { createBranch } from './users'

export function createBranchUpdate(
  overrides: Partial<BranchUpdateResponse> = {},
): BranchUpdateResponse {
  const branch = createBranch()
  return {
    id: 'update-1',
    branchId: branch.id,
    branch,
    title: 'Lap pool opens early from Monday',
    summary: 'Four lanes from 5:30 AM on weekdays.',
    body: 'Four lanes from 5:30 AM on weekdays.\n\nThe other four open at 7:00 AM.',
    postedAt: '2027-01-04T15:00:00Z',
    ...overrides,
  }
}

/** The whole of Wednesday, January 13, 2027. */
export function createClosure(): ClosureResponse {
  return {
    id: 'closure-1',
    branch: createBranch(),
    spaceName: null,
    startsAt: '2027-01-13T06:00:00Z',
    endsAt: '2027-01-14T06:00:00Z',
    reason: 'Heavy snow',
    affectedSessions: [
      {
        registrationId: 'registration-1',
        title: 'Swim Lessons',
        startsAt: '2027-01-13T22:00:00Z',
        endsAt: '2027-01-13T23:00:00Z',
        firstNames: ['Ava'],
        isCancelled: true,
      },
    ],
  }
}

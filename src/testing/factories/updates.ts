import type { BranchUpdateResponse } from '../../api/generated'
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

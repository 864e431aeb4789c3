import type { BranchSummary } from '../../api/generated'
import { useMe } from '../../api/MeContext'

/** Returns the name of `branch`, unless it is the member's home branch. */
export function useOtherBranchName(branch: BranchSummary): string | undefined {
  return branch.id === useMe().homeBranchId ? undefined : branch.name
}

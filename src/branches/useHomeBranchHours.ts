import type { BranchHours } from '../api/generated'
import { useMe } from '../api/MeContext'
import { useSyncedPart } from '../redux/offline/useSyncedPart'

/** Returns the stored hours, unless they are those of a previous home branch. */
export function useHomeBranchHours(): BranchHours | undefined {
  const { id } = useMe().homeBranch
  const { data } = useSyncedPart('openingHours')
  return data?.branch.id === id ? data : undefined
}

import type { Category, TimeOfDay } from '../../api/generated'

export type ClassFilters = {
  /** Null matches every branch. */
  branchId: string | null
  categories: Category[]
  instructors: string[]
  timesOfDay: TimeOfDay[]
}

/** What the member selected. Without a `branchId`, the filter follows the home branch. */
export type FilterSelection = Partial<ClassFilters>

export function createFilters(selection: FilterSelection, homeBranchId: string): ClassFilters {
  return { branchId: homeBranchId, categories: [], instructors: [], timesOfDay: [], ...selection }
}

export function createSelection(filters: ClassFilters, homeBranchId: string): FilterSelection {
  const { branchId, ...otherFilters } = filters
  return branchId === homeBranchId ? otherFilters : filters
}

export function countActiveFilters(filters: ClassFilters, homeBranchId: string): number {
  const { branchId, categories, instructors, timesOfDay } = filters
  const branchCount = branchId === homeBranchId ? 0 : 1
  return branchCount + categories.length + instructors.length + timesOfDay.length
}

export function buildFilterParams({ branchId, categories, instructors, timesOfDay }: ClassFilters) {
  return {
    branchId: branchId === null ? [] : [branchId],
    category: categories,
    instructor: instructors,
    timeOfDay: timesOfDay,
  }
}

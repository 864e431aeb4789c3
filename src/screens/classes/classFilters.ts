import type { Category, TimeOfDay } from '../../api/generated'

export type ClassFilters = {
  /** Null matches every branch. */
  branchId: string | null
  categories: Category[]
  instructors: string[]
  timesOfDay: TimeOfDay[]
}

export function createDefaultFilters(homeBranchId: string): ClassFilters {
  return { branchId: homeBranchId, categories: [], instructors: [], timesOfDay: [] }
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

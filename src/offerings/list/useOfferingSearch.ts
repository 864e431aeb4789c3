import { useState } from 'react'

import { useDebouncedValue } from '../../components'
import type { Filter } from './Filter'
import { useBranchFilter } from './useBranchFilter'
import { useCategoryFilter } from './useCategoryFilter'
import { useDateFilter } from './useDateFilter'

export type OfferingSearch = ReturnType<typeof useOfferingSearch<object>>

/** The search text and filters of a list. `kindFilter` is the one that only its kind has. */
export function useOfferingSearch<Params extends object>(kindFilter: Filter<Params>) {
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const branchFilter = useBranchFilter()
  const categoryFilter = useCategoryFilter()
  const dateFilter = useDateFilter()
  const filters: Filter[] = [branchFilter, kindFilter, categoryFilter, dateFilter]

  function resetSearch() {
    setSearchText('')
    filters.forEach((filter) => filter.resetValue())
  }

  return {
    filters,
    searchText,
    setSearchText,
    resetSearch,
    isDefault: search === '' && filters.every((filter) => filter.isDefault),
    params: {
      search,
      ...branchFilter.params,
      ...categoryFilter.params,
      ...dateFilter.params,
      ...kindFilter.params,
    },
  }
}

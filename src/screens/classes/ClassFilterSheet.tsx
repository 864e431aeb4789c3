import { useTranslation } from 'react-i18next'

import {
  useGetClassFilterOptionsQuery,
  useListBranchesQuery,
  type TimeOfDay,
} from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ErrorNotice, FilterSheet, MultiOptionGroup, OptionGroup } from '../../components'
import { buildFilterParams, type ClassFilters } from './classFilters'

const TIMES_OF_DAY: TimeOfDay[] = ['morning', 'afternoon', 'evening']

type Props = {
  filters: ClassFilters
  resultCount: number | undefined
  onChange: (filters: ClassFilters) => void
  onClear?: () => void
  onClose: () => void
}

export function ClassFilterSheet({ filters, resultCount, onChange, onClear, onClose }: Props) {
  const { t } = useTranslation(['classes', 'common'])
  const { homeBranch } = useMe()
  const branchesQuery = useListBranchesQuery()
  const optionsQuery = useGetClassFilterOptionsQuery({
    branchId: buildFilterParams(filters).branchId,
  })
  const branches = branchesQuery.data ?? [homeBranch]
  const { categories = [], instructors = [] } = optionsQuery.data ?? {}
  // Includes `filters.categories`, so that one which the branch lacks can still be deselected.
  const listedCategories = [...new Set([...categories, ...filters.categories])]

  return (
    <FilterSheet
      visible
      resultLabel={
        resultCount === undefined ? undefined : t('filters.show', { count: resultCount })
      }
      onClear={onClear}
      onClose={onClose}>
      <ErrorNotice error={branchesQuery.error ?? optionsQuery.error} />
      <OptionGroup<string | null>
        label={t('filters.branch')}
        options={[
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('filters.allBranches') },
        ]}
        value={filters.branchId}
        onChange={(branchId) => onChange({ ...filters, branchId, instructors: [] })}
      />
      <MultiOptionGroup
        label={t('filters.timeOfDay')}
        options={TIMES_OF_DAY.map((value) => ({ value, label: t(`filters.${value}`) }))}
        values={filters.timesOfDay}
        onChange={(timesOfDay) => onChange({ ...filters, timesOfDay })}
      />
      <MultiOptionGroup
        label={t('filters.category')}
        options={listedCategories.map((value) => ({
          value,
          label: t(`common:categories.${value}`),
        }))}
        values={filters.categories}
        onChange={(values) => onChange({ ...filters, categories: values })}
      />
      <MultiOptionGroup
        label={t('instructor')}
        options={instructors.map((name) => ({ value: name, label: name }))}
        values={filters.instructors}
        onChange={(values) => onChange({ ...filters, instructors: values })}
      />
    </FilterSheet>
  )
}

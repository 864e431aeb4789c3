import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useListBranchesQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ErrorNotice, OptionGroup } from '../../components'
import type { Filter } from './Filter'

const ALL_BRANCHES = 'all'

type BranchFilter = Filter<{ branchId: string[] }> & { selectAllBranches: () => void }

export function useBranchFilter(): BranchFilter {
  const { t } = useTranslation('offerings')
  const { homeBranch } = useMe()
  const { data: branches = [homeBranch], error } = useListBranchesQuery()
  const [selectedId, setSelectedId] = useState<string>()
  const branchId = selectedId ?? homeBranch.id
  const options = [
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
    { value: ALL_BRANCHES, label: t('filters.allBranches') },
  ]

  return {
    title: t('filters.branch'),
    valueLabel: options.find(({ value }) => value === branchId)?.label,
    isDefault: branchId === homeBranch.id,
    params: { branchId: branchId === ALL_BRANCHES ? [] : [branchId] },
    resetValue: () => setSelectedId(undefined),
    selectAllBranches: () => setSelectedId(ALL_BRANCHES),
    controls: (
      <>
        <ErrorNotice error={error} />
        <OptionGroup
          hideLabel
          label={t('filters.branch')}
          options={options}
          value={branchId}
          onChange={setSelectedId}
        />
      </>
    ),
  }
}

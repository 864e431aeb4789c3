import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { BranchSummary } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { BranchOptions } from './BranchOptions'
import type { Filter } from './Filter'

type BranchFilter = Filter<{ branchId: string[] }> & { selectAllBranches: () => void }

export function useBranchFilter(): BranchFilter {
  const { t } = useTranslation('offerings')
  const { homeBranch } = useMe()
  // Null selects all branches, and undefined follows the home branch.
  const [selectedBranch, setSelectedBranch] = useState<BranchSummary | null>()
  const branch = selectedBranch === undefined ? homeBranch : selectedBranch

  return {
    title: t('filters.branch'),
    valueLabel: branch?.name ?? t('filters.allBranches'),
    isDefault: branch?.id === homeBranch.id,
    params: { branchId: branch ? [branch.id] : [] },
    resetValue: () => setSelectedBranch(undefined),
    selectAllBranches: () => setSelectedBranch(null),
    controls: <BranchOptions value={branch} onChange={setSelectedBranch} />,
  }
}

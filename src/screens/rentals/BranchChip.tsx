import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useListBranchesQuery, type BranchSummary } from '../../api/generated'
import { BottomSheet, Chip, ListSkeleton, QueryView, RadioRow } from '../../components'

type Props = {
  /** Null stands for every branch. */
  branch: BranchSummary | null
  onChange: (branch: BranchSummary | null) => void
}

export function BranchChip({ branch, onChange }: Props) {
  const { t } = useTranslation('rentals')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const query = useListBranchesQuery()
  const name = branch?.name ?? t('branch.all')

  function selectBranch(nextBranch: BranchSummary | null) {
    setIsSheetOpen(false)
    onChange(nextBranch)
  }

  return (
    <>
      <Chip
        role="button"
        label={name}
        aria-label={t('branch.chipLabel', { name })}
        selected={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t('branch.title')}
        onClose={() => setIsSheetOpen(false)}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {(branches) => (
            <View role="radiogroup" aria-label={t('branch.title')}>
              {branches.map((option) => (
                <RadioRow
                  key={option.id}
                  label={option.name}
                  description={option.address}
                  selected={option.id === branch?.id}
                  onPress={() => selectBranch(option)}
                />
              ))}
              <RadioRow
                label={t('branch.all')}
                selected={branch === null}
                onPress={() => selectBranch(null)}
              />
            </View>
          )}
        </QueryView>
      </BottomSheet>
    </>
  )
}

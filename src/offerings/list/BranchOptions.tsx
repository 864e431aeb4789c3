import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useListBranchesQuery, type BranchSummary } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ErrorNotice, OptionGroup, Skeleton, SkeletonBlock } from '../../components'
import { radii, spacing } from '../../theme'

const SKELETON_CHIP_WIDTHS = [88, 80, 104]

type Props = {
  /** Null stands for all branches. */
  value: BranchSummary | null
  onChange: (branch: BranchSummary | null) => void
}

/** Loads the branches when its sheet opens. After a failure, it offers those that it knows. */
export function BranchOptions({ value, onChange }: Props) {
  const { t } = useTranslation('offerings')
  const { homeBranch } = useMe()
  const knownBranches = value && value.id !== homeBranch.id ? [homeBranch, value] : [homeBranch]
  const { data: branches = knownBranches, error, isLoading } = useListBranchesQuery()

  if (isLoading) {
    return (
      <Skeleton>
        <View style={styles.skeleton}>
          {SKELETON_CHIP_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={36} radius={radii.pill} />
          ))}
        </View>
      </Skeleton>
    )
  }
  return (
    <>
      <ErrorNotice error={error} />
      <OptionGroup<string | null>
        hideLabel
        label={t('filters.branch')}
        options={[
          ...branches.map(({ id, name }) => ({ value: id, label: name })),
          { value: null, label: t('filters.allBranches') },
        ]}
        value={value?.id ?? null}
        onChange={(branchId) => onChange(branches.find(({ id }) => id === branchId) ?? null)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
})

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api, type BranchSummary, type SpaceResponse, type SpaceType } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useInfiniteList } from '../../api/useInfiniteList'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { Card, CardSkeleton, Chip, ChipRow, EmptyState, QueryList, Screen } from '../../components'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { BranchChip } from './BranchChip'
import { SpaceSummary } from './SpaceSummary'

const TYPE_OPTIONS: (SpaceType | undefined)[] = [undefined, 'gym', 'pool', 'court', 'room']

export function SpaceListScreen() {
  const { t } = useTranslation(['rentals', 'common'])
  const navigation = useNavigation()
  const { homeBranch } = useMe()
  // Undefined follows the home branch, and null selects every branch.
  const [chosenBranch, setChosenBranch] = useState<BranchSummary | null>()
  const [type, setType] = useState<SpaceType>()
  const branch = chosenBranch === undefined ? homeBranch : chosenBranch
  const query = useInfiniteList(api.endpoints.listSpaces, { branchId: branch?.id, type })

  function renderSpace(space: SpaceResponse) {
    return (
      <Card
        cover={<CategoryArtwork category={space.category} height={92} />}
        onPress={() => navigation.navigate('Space', { spaceId: space.id })}>
        <SpaceSummary space={space} />
      </Card>
    )
  }

  function getEmptyStateContent() {
    if (type) {
      const action = { label: t('common:filters.clear'), onPress: () => setType(undefined) }
      return { message: t('empty.type'), action }
    }
    if (branch) {
      const action = { label: t('empty.browse'), onPress: () => setChosenBranch(null) }
      return { message: t('empty.branch', { branch: branch.name }), action }
    }
    return { message: t('empty.allBranches') }
  }

  return (
    <Screen header={<SegmentHeader />}>
      <ChipRow>
        <BranchChip branch={branch} onChange={setChosenBranch} />
        {TYPE_OPTIONS.map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(`types.${option ?? 'all'}`)}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </ChipRow>
      <QueryList
        query={query}
        layout="cards"
        getItems={(spaces) => spaces}
        getKey={({ id }) => id}
        renderItem={renderSpace}
        empty={<EmptyState icon="key-outline" {...getEmptyStateContent()} />}
        skeleton={<CardSkeleton />}
      />
    </Screen>
  )
}

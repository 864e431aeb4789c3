import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type SpaceResponse, type SpaceType } from '../../api/generated'
import { useSpacePagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { Card, CardSkeleton, Chip, EmptyState, ListRow, QueryList, Screen } from '../../components'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { FilterBar } from '../../offerings/list/FilterBar'
import { useBranchFilter } from '../../offerings/list/useBranchFilter'
import { SpaceSummary } from './SpaceSummary'

const TYPE_OPTIONS: (SpaceType | undefined)[] = [undefined, 'gym', 'pool', 'court', 'room']

export function SpaceListScreen() {
  const { t } = useTranslation(['rentals', 'common'])
  const navigation = useNavigation()
  const branchFilter = useBranchFilter()
  const [type, setType] = useState<SpaceType>()
  const branchId = branchFilter.params.branchId.at(0)
  const query = useInfiniteList(useSpacePagesInfiniteQuery({ branchId, type }))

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
    if (branchId) {
      const action = { label: t('empty.browse'), onPress: branchFilter.selectAllBranches }
      return { message: t('empty.branch', { branch: branchFilter.valueLabel }), action }
    }
    return { message: t('empty.allBranches') }
  }

  return (
    <Screen header={<SegmentHeader />}>
      <FilterBar filters={[branchFilter]}>
        {TYPE_OPTIONS.map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(`types.${option ?? 'all'}`)}
            selected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </FilterBar>
      <ListRow
        chevron
        icon="clock-outline"
        title={t('availabilityLink')}
        onPress={() => navigation.navigate('Branch', { branchId })}
      />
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

import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import {
  CardSkeleton,
  EmptyState,
  OfferingCard,
  QueryList,
  Screen,
  type QueryResult,
} from '../../components'
import { formatAgeRange, joinDetails } from '../../formatting'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { describeListing } from '../describeListing'
import type { Offering } from '../Offering'
import { getCardTag } from '../offeringTags'
import { useRefetchAtDeadlines } from '../useRefetchAtDeadlines'
import { FilterBar } from './FilterBar'
import type { OfferingSearch } from './useOfferingSearch'

type Props<Item> = {
  kind: Offering['kind']
  search: OfferingSearch
  /** Set while the list is filtered to one person, whose status the cards then show. */
  personId?: string
  query: QueryResult<Item[]> & { totalCount: number | undefined }
  convertItem: (item: Item) => Offering
  onOpen: (offering: Offering) => void
}

export function OfferingListScreen<Item>(props: Props<Item>) {
  const { kind, search, personId, query, convertItem, onOpen } = props
  const { t } = useTranslation(['offerings', 'common'])
  const { homeBranchId } = useMe()
  const browseAction = useBrowseAction(t('browseClasses'), 'classes')
  const offerings = query.currentData?.map(convertItem) ?? []
  const count = query.totalCount
  useRefetchAtDeadlines(offerings, query.refetch)

  function renderCard(offering: Offering) {
    const { branch } = offering
    const { schedule, price } = describeListing(offering)
    return (
      <OfferingCard
        category={offering.category}
        categoryDetail={formatAgeRange(offering)}
        photoUrl={offering.photoUrl}
        title={offering.title}
        subtitle={joinDetails(schedule, branch.id !== homeBranchId && branch.name)}
        price={price}
        tag={getCardTag(offering, personId)}
        onPress={() => onOpen(offering)}
      />
    )
  }

  const emptyState = search.isDefault ? (
    <EmptyState
      icon={kind === 'program' ? 'whistle-outline' : 'ticket-outline'}
      message={t(`${kind}.empty`)}
      action={browseAction}
    />
  ) : (
    <EmptyState
      icon="magnify"
      message={t(`${kind}.noMatch`)}
      action={{ label: t('common:filters.clear'), onPress: search.resetSearch }}
    />
  )

  return (
    <Screen
      header={
        <SegmentHeader
          search={{
            value: search.searchText,
            onChangeText: search.setSearchText,
            placeholder: t(`${kind}.search`),
          }}
        />
      }>
      <FilterBar
        filters={search.filters}
        resultLabel={count === undefined ? undefined : t(`${kind}.show`, { count })}
      />
      <QueryList
        layout="cards"
        query={query}
        getItems={() => offerings}
        getKey={({ id }) => id}
        renderItem={renderCard}
        empty={emptyState}
        skeleton={<CardSkeleton />}
      />
    </Screen>
  )
}

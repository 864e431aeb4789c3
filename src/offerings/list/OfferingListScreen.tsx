import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState, QueryList, Screen, type QueryResult } from '../../components'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import type { Offering } from '../Offering'
import { useRefetchAtDeadlines } from '../useRefetchAtDeadlines'
import type { Filter } from './Filter'
import { FilterBar } from './FilterBar'

type Props<Item> = {
  kind: Offering['kind']
  filters: Filter[]
  query: QueryResult<Item[]> & { totalCount: number | undefined }
  convertItem: (item: Item) => Offering
  renderOffering: (offering: Offering) => ReactNode
  skeleton: ReactNode
}

export function OfferingListScreen<Item>(props: Props<Item>) {
  const { kind, filters, query, convertItem, renderOffering, skeleton } = props
  const { t } = useTranslation(['offerings', 'common'])
  const browseAction = useBrowseAction(t('browseClasses'), 'classes')
  const offerings = query.currentData?.map(convertItem) ?? []
  const count = query.totalCount
  useRefetchAtDeadlines(offerings, query.refetch)

  function clearFilters() {
    filters.forEach((filter) => filter.resetValue())
  }

  const emptyState = filters.every((filter) => filter.isDefault) ? (
    <EmptyState
      icon={kind === 'program' ? 'whistle-outline' : 'ticket-outline'}
      message={t(`${kind}.empty`)}
      action={browseAction}
    />
  ) : (
    <EmptyState
      icon="magnify"
      message={t(`${kind}.noMatch`)}
      action={{ label: t('common:filters.clear'), onPress: clearFilters }}
    />
  )

  return (
    <Screen header={<SegmentHeader />}>
      <FilterBar
        filters={filters}
        resultLabel={count === undefined ? undefined : t(`${kind}.show`, { count })}
      />
      <QueryList
        query={query}
        getItems={() => offerings}
        getKey={({ id }) => id}
        renderItem={renderOffering}
        empty={emptyState}
        skeleton={skeleton}
      />
    </Screen>
  )
}

import { useEventPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { CardSkeleton } from '../../components'
import { ListingCard } from '../../offerings/list/ListingCard'
import { OfferingListScreen } from '../../offerings/list/OfferingListScreen'
import { useBranchFilter } from '../../offerings/list/useBranchFilter'
import { useCategoryFilter } from '../../offerings/list/useCategoryFilter'
import { useDateFilter } from '../../offerings/list/useDateFilter'
import { convertEventToOffering } from '../../offerings/Offering'
import { usePriceFilter } from './usePriceFilter'

export function EventListScreen() {
  const branch = useBranchFilter()
  const price = usePriceFilter()
  const category = useCategoryFilter()
  const dates = useDateFilter()
  const params = { ...branch.params, ...category.params, ...dates.params, ...price.params }
  const query = useInfiniteList(useEventPagesInfiniteQuery(params))
  return (
    <OfferingListScreen
      kind="event"
      filters={[branch, price, category, dates]}
      query={query}
      convertItem={convertEventToOffering}
      renderOffering={(event) => <ListingCard offering={event} />}
      skeleton={<CardSkeleton />}
    />
  )
}

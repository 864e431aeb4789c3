import { useNavigation } from '@react-navigation/native'

import { useEventPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { OfferingListScreen } from '../../offerings/list/OfferingListScreen'
import { useOfferingSearch } from '../../offerings/list/useOfferingSearch'
import { convertEventToOffering } from '../../offerings/Offering'
import { usePriceFilter } from './usePriceFilter'

export function EventListScreen() {
  const navigation = useNavigation()
  const search = useOfferingSearch(usePriceFilter())
  const query = useInfiniteList(useEventPagesInfiniteQuery(search.params))
  return (
    <OfferingListScreen
      kind="event"
      search={search}
      query={query}
      convertItem={convertEventToOffering}
      onOpen={({ id }) => navigation.navigate('EventDetail', { eventId: id })}
    />
  )
}

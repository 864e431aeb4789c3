import { useTranslation } from 'react-i18next'

import { useGetSpaceQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import { getToday } from '../../formatting'
import type { ScreenProps } from '../../navigation/params'
import { SpaceDetails } from './SpaceDetails'
import { useMonthAvailability } from './useSlotSelection'

export function SpaceScreen({ route }: ScreenProps<'Space'>) {
  const { t } = useTranslation('rentals')
  const { spaceId, date } = route.params
  const query = useGetSpaceQuery({ id: spaceId })
  // Starts the request of SpaceDetails in parallel. The space's own time zone is not known yet.
  const today = getToday(useMe().homeBranch.timezone)
  useMonthAvailability(spaceId, date ?? today, today)
  return (
    <Screen header={<Header title={query.currentData?.name ?? t('title')} leading="back" />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(space) => (
          <SpaceDetails key={space.id} space={space} initialDate={date} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  )
}

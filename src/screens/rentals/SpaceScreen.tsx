import { useTranslation } from 'react-i18next'

import { useGetSpaceQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { SpaceDetails } from './SpaceDetails'

export function SpaceScreen({ route }: ScreenProps<'Space'>) {
  const { t } = useTranslation('rentals')
  const query = useGetSpaceQuery({ id: route.params.spaceId })
  return (
    <Screen header={<Header title={query.currentData?.name ?? t('title')} leading="back" />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(space) => <SpaceDetails key={space.id} space={space} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'

import { useGetEventQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { OfferingDetails } from '../../offerings/detail/OfferingDetails'
import { convertEventToOffering } from '../../offerings/Offering'

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events')
  const query = useGetEventQuery({ id: route.params.eventId })
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(event) => (
          <OfferingDetails offering={convertEventToOffering(event)} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  )
}

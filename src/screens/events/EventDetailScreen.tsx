import { useTranslation } from 'react-i18next'

import { useGetEventQuery } from '../../api/generated'
import { DetailSkeleton, Header, ListRow, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { OfferingDetails } from '../../offerings/detail/OfferingDetails'
import { convertEventToOffering } from '../../offerings/Offering'

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation(['events', 'offerings'])
  const query = useGetEventQuery({ id: route.params.eventId })
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton hasArtwork />}>
        {(event) => (
          <OfferingDetails offering={convertEventToOffering(event)} onRefresh={query.refetch}>
            {/* A person is in one registration per event, so a ticket holder cannot order again. */}
            {event.availability === 'open' &&
              event.registrations.some(({ status }) => status === 'confirmed') && (
                <ListRow
                  icon="ticket-outline"
                  title={t('offerings:event.moreTickets')}
                  subtitle={t('offerings:event.moreTicketsHint')}
                />
              )}
          </OfferingDetails>
        )}
      </QueryView>
    </Screen>
  )
}

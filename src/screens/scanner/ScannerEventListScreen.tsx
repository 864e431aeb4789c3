import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useListScannerEventsQuery } from '../../api/generated'
import {
  CardSkeleton,
  EmptyState,
  Header,
  ListRow,
  OfferingCard,
  QueryList,
  Screen,
} from '../../components'
import { formatTimeRange, joinDetails } from '../../formatting'
import { useBrowseAction } from '../../navigation/useBrowseAction'

export function ScannerEventListScreen() {
  const { t } = useTranslation('scanner')
  const navigation = useNavigation()
  const browseAction = useBrowseAction(t('events.browse'), 'events')
  const query = useListScannerEventsQuery()
  return (
    <Screen header={<Header title={t('events.title')} />}>
      <ListRow
        chevron
        icon="barcode-scan"
        title={t('cards.title')}
        subtitle={t('cards.summary')}
        onPress={() => navigation.navigate('CardScanner')}
      />
      <QueryList
        layout="cards"
        query={query}
        getItems={(events) => events}
        getKey={(event) => event.id}
        getSectionTitle={() => t('events.today')}
        skeleton={<CardSkeleton />}
        renderItem={(event) => (
          <OfferingCard
            category={event.category}
            title={event.title}
            subtitle={joinDetails(
              formatTimeRange(event.startsAt, event.endsAt, event.timezone),
              event.room,
            )}
            tag={{ label: t('count', { admitted: event.admittedCount, total: event.ticketCount }) }}
            onPress={() => navigation.navigate('Scanner', { eventId: event.id })}
          />
        )}
        empty={<EmptyState icon="qrcode-scan" message={t('events.empty')} action={browseAction} />}
      />
    </Screen>
  )
}

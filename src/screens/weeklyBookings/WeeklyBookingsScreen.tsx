import { useTranslation } from 'react-i18next'

import { useListWeeklyBookingsQuery } from '../../api/generated'
import { EmptyState, Header, ListSkeleton, QueryList, Screen } from '../../components'
import { useOpenTab } from '../../navigation/useOpenTab'
import { WeeklyRules } from '../../offerings/classes/WeeklyRules'
import { WeeklyBookingSection } from './WeeklyBookingSection'

export function WeeklyBookingsScreen() {
  const { t } = useTranslation('classes')
  const openTab = useOpenTab()
  const query = useListWeeklyBookingsQuery()
  return (
    <Screen header={<Header title={t('weekly.title')} />}>
      <QueryList
        query={query}
        getItems={(weeklyBookings) => weeklyBookings}
        getKey={({ id }) => id}
        renderItem={(weeklyBooking) => <WeeklyBookingSection weeklyBooking={weeklyBooking} />}
        skeleton={<ListSkeleton leading="badge" hasButton />}
        empty={
          <EmptyState
            icon="repeat"
            message={t('weekly.empty')}
            action={{
              label: t('weekly.browse'),
              onPress: () => openTab('Book', { segment: 'classes' }),
            }}
          />
        }
        footer={Boolean(query.currentData?.length) && <WeeklyRules />}
      />
    </Screen>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ScheduleItem } from '../../api/generated'
import type { useSchedule } from '../../api/storedQueries'
import { AgendaRow, EmptyState, QueryView, SectionHeader, useNow } from '../../components'
import { formatTime, joinDetails } from '../../formatting'
import { useOpenTab } from '../../navigation/useOpenTab'

type Props = { schedule: ReturnType<typeof useSchedule> }

const ITEM_COUNT = 3
const CLOCK_INTERVAL_MS = 60_000

export function UpNext({ schedule }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const now = useNow(CLOCK_INTERVAL_MS)

  // The stored schedule can be days old.
  const selectNextItems = (items: ScheduleItem[]) =>
    items.filter((item) => Date.parse(item.endsAt) > now).slice(0, ITEM_COUNT)

  return (
    <>
      <SectionHeader large title={t('upNext')} />
      <QueryView
        query={schedule}
        isEmpty={(items) => selectNextItems(items).length === 0}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            message={t('nothingScheduled')}
            action={{
              label: t('browseClasses'),
              onPress: () => openTab('Book', { segment: 'classes' }),
            }}
          />
        }>
        {(items) =>
          selectNextItems(items).map(({ registrationId, waitlistPosition: position, ...item }) => (
            <AgendaRow
              key={`${registrationId}/${item.sessionId}`}
              title={item.title}
              subtitle={joinDetails(formatTime(item.startsAt, item.branch.timezone), item.room)}
              tags={position ? [{ label: t('waitlisted', { position }), tone: 'warning' }] : []}
              startsAt={item.startsAt}
              timeZone={item.branch.timezone}
              people={item.participants}
              onPress={() => navigation.navigate('RegistrationDetail', { registrationId })}
            />
          ))
        }
      </QueryView>
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ScheduleItem } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useSchedule } from '../../api/storedQueries'
import {
  Chip,
  ChipRow,
  EmptyState,
  getScheduleItemKey,
  IconButton,
  ListSkeleton,
  QueryList,
  ScheduleItemRow,
  Screen,
  useNow,
} from '../../components'
import { SegmentHeader } from '../../navigation/SegmentHeader'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { getSectionTitle } from './sectionTitles'

export function ScheduleScreen() {
  const { t } = useTranslation('schedule')
  const navigation = useNavigation()
  const browseAction = useBrowseAction(t('empty.browse'))
  const { householdMembers } = useMe()
  const schedule = useSchedule()
  const now = useNow(60_000)
  const [personId, setPersonId] = useState<string | null>(null)
  const selectedMember = householdMembers.find(({ id }) => id === personId)

  const isVisible = ({ endsAt, participants }: ScheduleItem) =>
    Date.parse(endsAt) > now && (!selectedMember || participants.some(({ id }) => id === personId))

  return (
    <Screen
      header={
        <SegmentHeader
          trailing={
            <IconButton
              icon="calendar-export"
              label={t('subscription.open')}
              onPress={() => navigation.navigate('CalendarSubscription')}
            />
          }
        />
      }>
      {householdMembers.length > 1 && (
        <ChipRow>
          <Chip
            label={t('everyone')}
            selected={!selectedMember}
            onPress={() => setPersonId(null)}
          />
          {householdMembers.map(({ id, firstName }) => (
            <Chip
              key={id}
              label={firstName}
              selected={id === personId}
              onPress={() => setPersonId(id)}
            />
          ))}
        </ChipRow>
      )}
      <QueryList
        key={personId}
        query={schedule}
        getItems={(items) => items.filter(isVisible)}
        getKey={getScheduleItemKey}
        getSectionTitle={({ startsAt, branch }) => getSectionTitle(startsAt, branch.timezone, now)}
        renderItem={(item) => <ScheduleItemRow item={item} />}
        skeleton={<ListSkeleton leading="badge" />}
        empty={
          selectedMember ? (
            <EmptyState
              icon="calendar-blank-outline"
              message={t('empty.person', { name: selectedMember.firstName })}
              action={{ label: t('empty.showEveryone'), onPress: () => setPersonId(null) }}
            />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              message={t('empty.household')}
              action={browseAction}
            />
          )
        }
      />
    </Screen>
  )
}

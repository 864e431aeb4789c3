import { useNavigation } from '@react-navigation/native'

import type { ScheduleItem } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { formatTimeRange, joinDetails, prefixDistantWeekday } from '../../formatting'
import { AgendaRow } from './AgendaRow'
import { listRegistrationTags } from './registrationTags'

type Props = { item: ScheduleItem }

export function getScheduleItemKey({ registrationId, sessionId }: ScheduleItem): string {
  return `${registrationId}/${sessionId}`
}

export function ScheduleItemRow({ item }: Props) {
  const navigation = useNavigation()
  const { homeBranchId } = useMe()
  const { registrationId, startsAt, endsAt, branch } = item
  return (
    <AgendaRow
      title={item.title}
      subtitle={joinDetails(
        prefixDistantWeekday(
          formatTimeRange(startsAt, endsAt, branch.timezone),
          startsAt,
          branch.timezone,
        ),
        item.room !== item.title && item.room,
        branch.id !== homeBranchId && branch.name,
      )}
      tags={listRegistrationTags(item)}
      startsAt={startsAt}
      timeZone={branch.timezone}
      people={item.participants}
      onPress={() => navigation.navigate('RegistrationDetail', { registrationId })}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ScheduleItem } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { AgendaRow, getStatusTag, type TagProps } from '../../components'
import { formatTime, joinDetails, prefixDistantWeekday } from '../../formatting'

/** `items` belong to one occurrence. */
type Props = { items: ScheduleItem[] }

/** Returns each person once, in household order. */
function listPeople(items: ScheduleItem[]) {
  const participants = items.flatMap((item) => item.participants)
  const peopleById = new Map(participants.map((person) => [person.id, person]))
  return [...peopleById.values()].sort((first, second) => first.colorIndex - second.colorIndex)
}

function joinNames(items: ScheduleItem[]): string {
  return listPeople(items)
    .map(({ firstName }) => firstName)
    .join(', ')
}

export function UpNextRow({ items }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const { homeBranchId, householdMembers } = useMe()
  const [{ kind, refId, registrationId, title, room, startsAt, branch }] = items
  const { timezone } = branch

  function getTag(item: ScheduleItem): TagProps {
    const tag = getStatusTag(item)
    if (items.length === 1) return tag
    return { ...tag, label: t('personStatus', { names: joinNames([item]), status: tag.label }) }
  }

  function openDetails() {
    if (items.length === 1) navigation.navigate('RegistrationDetail', { registrationId })
    else if (kind === 'class') navigation.navigate('ClassDetail', { classId: refId })
    else if (kind === 'event') navigation.navigate('EventDetail', { eventId: refId })
    else navigation.navigate('ProgramDetail', { programId: refId })
  }

  return (
    <AgendaRow
      title={title}
      subtitle={joinDetails(
        prefixDistantWeekday(formatTime(startsAt, timezone), startsAt, timezone),
        room !== title && room,
        branch.id !== homeBranchId && branch.name,
        householdMembers.length > 1 && joinNames(items),
      )}
      tags={items.filter(({ status }) => status !== 'confirmed').map(getTag)}
      startsAt={startsAt}
      timeZone={timezone}
      people={listPeople(items)}
      onPress={openDetails}
    />
  )
}

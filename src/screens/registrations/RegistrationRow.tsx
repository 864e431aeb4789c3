import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { AgendaRow, listRegistrationTags } from '../../components'
import { formatDateRange, formatTimeRange, joinDetails } from '../../formatting'

type Props = { registration: RegistrationResponse; now: number }

export function RegistrationRow({ registration, now }: Props) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const { id, kind, title, startsAt, endsAt, meetings, branch, participants } = registration
  const formatRange = meetings.length > 1 ? formatDateRange : formatTimeRange
  const nextMeeting = meetings.find((meeting) => Date.parse(meeting.endsAt) > now)
  return (
    <AgendaRow
      title={title}
      subtitle={joinDetails(t(`kinds.${kind}`), formatRange(startsAt, endsAt, branch.timezone))}
      tags={listRegistrationTags(registration)}
      startsAt={nextMeeting?.startsAt ?? startsAt}
      timeZone={branch.timezone}
      people={participants}
      onPress={() => navigation.navigate('RegistrationDetail', { registrationId: id })}
    />
  )
}

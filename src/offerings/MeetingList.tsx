import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Meeting } from '../api/generated'
import { ListRow, SectionHeader, useNow } from '../components'
import { formatDate, formatTimeRange, joinDetails } from '../formatting'

type Props = { meetings: Meeting[]; timeZone: string }

const COLLAPSED_ROW_COUNT = 3

/** Lists the meetings that have not ended. */
export function MeetingList({ meetings, timeZone }: Props) {
  const { t } = useTranslation(['registrations', 'common'])
  const now = useNow(60_000)
  const [isExpanded, setIsExpanded] = useState(false)
  const upcomingMeetings = meetings.filter(({ endsAt }) => Date.parse(endsAt) > now)
  const visibleMeetings = upcomingMeetings.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
  const expandAction = { label: t('common:viewAll'), onPress: () => setIsExpanded(true) }

  if (upcomingMeetings.length === 0) return null
  return (
    <>
      <SectionHeader
        title={t('detail.upcomingMeetings')}
        action={visibleMeetings.length < upcomingMeetings.length ? expandAction : undefined}
      />
      {visibleMeetings.map(({ id, startsAt, endsAt, room }) => (
        <ListRow
          key={id}
          title={formatDate(startsAt, timeZone, 'weekdayLong')}
          subtitle={joinDetails(formatTimeRange(startsAt, endsAt, timeZone), room)}
        />
      ))}
    </>
  )
}

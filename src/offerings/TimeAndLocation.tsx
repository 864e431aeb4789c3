import { useTranslation } from 'react-i18next'

import type { MeetingPattern } from '../api/generated'
import { ListRow, useExternalApps } from '../components'
import { formatDate, formatDateRange, formatTimeRange, joinDetails } from '../formatting'
import type { Offering } from './Offering'
import { formatMeetingPattern } from './scheduleText'

type Props = Pick<Offering, 'startsAt' | 'endsAt' | 'meetingCount' | 'room' | 'branch'> & {
  meetingPatterns: MeetingPattern[]
}

export function TimeAndLocation(props: Props) {
  const { t } = useTranslation('registrations')
  const { openMap } = useExternalApps()
  const { startsAt, endsAt, meetingCount, meetingPatterns, room, branch } = props

  return (
    <>
      {meetingCount > 1 ? (
        <ListRow
          icon="calendar-blank-outline"
          title={formatDateRange(startsAt, endsAt, branch.timezone)}
          subtitle={[
            ...meetingPatterns.map(formatMeetingPattern),
            t('detail.meetingCount', { count: meetingCount }),
          ].join('\n')}
        />
      ) : (
        <ListRow
          icon="calendar-blank-outline"
          title={formatDate(startsAt, branch.timezone, 'full')}
          subtitle={formatTimeRange(startsAt, endsAt, branch.timezone)}
        />
      )}
      <ListRow
        chevron
        role="link"
        icon="map-marker-outline"
        title={joinDetails(room, branch.name)}
        subtitle={branch.address}
        onPress={() => openMap(branch.address)}
      />
    </>
  )
}

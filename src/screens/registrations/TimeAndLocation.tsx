import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ListRow, useExternalApps } from '../../components'
import { formatDate, formatDateRange, formatTimeRange, joinDetails } from '../../formatting'

type Props = { registration: RegistrationResponse }

export function TimeAndLocation({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const { openMap } = useExternalApps()
  const { startsAt, endsAt, meetings, branch } = registration
  const { room, instructor } = meetings[0]

  return (
    <>
      {meetings.length > 1 ? (
        <ListRow
          icon="calendar-blank-outline"
          title={formatDateRange(startsAt, endsAt, branch.timezone)}
          subtitle={t('detail.meetingCount', { count: meetings.length })}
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
      {instructor ? (
        <ListRow icon="whistle-outline" title={instructor} subtitle={t('detail.instructor')} />
      ) : null}
    </>
  )
}

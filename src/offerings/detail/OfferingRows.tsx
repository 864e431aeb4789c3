import { useTranslation } from 'react-i18next'

import { ListRow, SectionHeader, useExternalApps } from '../../components'
import { formatDate, formatDateRange, formatTimeRange, joinDetails } from '../../formatting'
import type { Offering } from '../Offering'
import { describeCancelDeadline, formatMeetingPattern } from '../scheduleText'

type Props = { offering: Offering }

export function OfferingRows({ offering }: Props) {
  const { t } = useTranslation(['offerings', 'registrations'])
  const { openMap } = useExternalApps()
  const { startsAt, endsAt, meetingCount, whatToBring, branch } = offering

  return (
    <>
      <SectionHeader title={t('detail.details')} />
      {meetingCount > 1 ? (
        <ListRow
          icon="calendar-blank-outline"
          title={joinDetails(
            formatDateRange(startsAt, endsAt, branch.timezone),
            t('registrations:detail.meetingCount', { count: meetingCount }),
          )}
          subtitle={offering.meetingPatterns.map(formatMeetingPattern).join('\n')}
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
        title={joinDetails(offering.room, branch.name)}
        subtitle={branch.address}
        onPress={() => openMap(branch.address)}
      />
      {whatToBring ? (
        <ListRow
          icon="bag-personal-outline"
          title={t('registrations:detail.whatToBring')}
          subtitle={whatToBring}
        />
      ) : null}
      {offering.availability !== 'offering_cancelled' && (
        <ListRow
          icon="calendar-remove-outline"
          title={t('cancellation.title')}
          subtitle={describeCancelDeadline(offering)}
        />
      )}
    </>
  )
}

import { useTranslation } from 'react-i18next'

import type { BranchDetail } from '../../api/generated'
import type { ClosedPeriod } from '../../branches/openingStatus'
import { WeeklyHoursRow } from '../../branches/WeeklyHoursRow'
import { BottomSheet, ListRow, useExternalApps } from '../../components'
import { formatPeriod } from '../../formatting'

type Props = { branch: BranchDetail; closures: ClosedPeriod[]; onClose: () => void }

export function HoursSheet({ branch, closures, onClose }: Props) {
  const { t } = useTranslation(['branch', 'updates'])
  const { openMap } = useExternalApps()
  return (
    <BottomSheet
      visible
      title={t('updates:contact.hours')}
      subtitle={branch.name}
      onClose={onClose}>
      <WeeklyHoursRow branch={branch} />
      {closures.map(({ startsAt, endsAt, reason }) => (
        <ListRow
          key={`${startsAt} ${endsAt} ${reason}`}
          icon="calendar-remove-outline"
          title={t('closedOn', { period: formatPeriod(startsAt, endsAt, branch.timezone) })}
          subtitle={reason}
        />
      ))}
      <ListRow
        chevron
        icon="map-marker-outline"
        title={branch.address}
        subtitle={t('updates:contact.directions')}
        onPress={() => openMap(branch.address)}
      />
    </BottomSheet>
  )
}

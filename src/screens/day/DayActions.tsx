import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DayResponse } from '../../api/generated'
import { ListRow, SectionHeader } from '../../components'
import { formatList } from '../../formatting'
import { useOpenTarget } from '../../navigation/useOpenTarget'
import { AbsenceSheet } from './AbsenceSheet'

type Props = { registrationId: string; day: DayResponse }

export function DayActions({ registrationId, day }: Props) {
  const { t } = useTranslation('day')
  const openTarget = useOpenTarget()
  const [isReporting, setIsReporting] = useState(false)
  const { person, isMinor, pickupAdultNames, remainingSessions } = day
  const canReport = remainingSessions.length > 0
  const reportCount = remainingSessions.filter(({ isAbsenceReported }) => isAbsenceReported).length
  return (
    <>
      {(canReport || isMinor) && <SectionHeader title={t('plans')} />}
      {canReport && (
        <ListRow
          chevron
          icon="calendar-remove-outline"
          title={t('absence.title')}
          subtitle={
            reportCount > 0 ? t('absence.reported', { count: reportCount }) : t('absence.hint')
          }
          onPress={() => setIsReporting(true)}
        />
      )}
      {isMinor && (
        <ListRow
          chevron
          icon="account-check-outline"
          title={t('pickupAdults')}
          subtitle={
            pickupAdultNames.length > 0 ? formatList(pickupAdultNames) : t('noPickupAdults')
          }
          onPress={() => openTarget(`family/${person.id}`)}
        />
      )}
      {isReporting && (
        <AbsenceSheet
          registrationId={registrationId}
          day={day}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  )
}

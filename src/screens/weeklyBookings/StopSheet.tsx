import { useTranslation } from 'react-i18next'

import type { WeeklyBookingResponse } from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { formatDate, formatList, joinDetails } from '../../formatting'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { weeklyBooking: WeeklyBookingResponse; onClose: () => void }

export function StopSheet({ weeklyBooking, onClose }: Props) {
  const { t } = useTranslation(['classes', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { id, title, person, branch, dates } = weeklyBooking
  const write = useIdempotentWrite('stopWeeklyBooking', {
    scope: id,
    onSuccess() {
      onClose()
      showSnackbar(t('weekly.stopped', { title }))
    },
  })
  const bookedDates = dates
    .filter(({ status }) => status === 'booked')
    .map(({ startsAt }) => formatDate(startsAt, branch.timezone))

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('weekly.stopTitle')}
      subtitle={joinDetails(title, person.firstName)}
      message={
        bookedDates.length > 0
          ? t('weekly.stopWithBookings', {
              count: bookedDates.length,
              dates: formatList(bookedDates),
            })
          : t('weekly.stopMessage')
      }
      confirmLabel={t('weekly.stopConfirm')}
      cancelLabel={t('weekly.keep')}
      write={write}
      disabledReason={offlineReason}
      onConfirm={() => write.send({ id }, t('requests:subjects.weeklyStop', { title }))}
      onClose={onClose}
    />
  )
}

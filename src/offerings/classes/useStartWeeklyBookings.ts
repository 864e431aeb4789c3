import { useTranslation } from 'react-i18next'

import type { ClassSession } from '../../api/generated'
import { useSnackbar } from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { describeWeeklyResult } from './describeWeeklyResult'

export function useStartWeeklyBookings(
  { id, title }: Pick<ClassSession, 'id' | 'title'>,
  onStarted: () => void,
) {
  const { t } = useTranslation('requests')
  const showSnackbar = useSnackbar()
  const write = useIdempotentWrite('createWeeklyBookings', {
    scope: id,
    onSuccess(weeklyBookings) {
      onStarted()
      showSnackbar(describeWeeklyResult(weeklyBookings, id))
    },
  })

  function startWeeklyBookings(personIds: string[]) {
    write.send(
      { weeklyBookingCreate: { classId: id, personIds } },
      t('subjects.weeklyBooking', { title }),
    )
  }

  return [startWeeklyBookings, write] as const
}

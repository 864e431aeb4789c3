import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useRegistrations, useSchedule } from '../../api/storedQueries'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useForegroundCount } from '../../redux/connectivity'
import { useNotificationPermission } from '../../redux/push'
import { useAccountPreferences } from '../../redux/useAccountPreferences'
import { buildPlanReminders, buildReminders } from './reminders'

/** Keeps the device's scheduled reminders equal to the household's schedule and plans. */
export function useReminders(): void {
  const { t } = useTranslation('notifications')
  const { pushService } = usePlatformServices()
  const { data: schedule } = useSchedule()
  const { data: registrations } = useRegistrations('upcoming')
  const isEnabled = useAccountPreferences().areRemindersEnabled
  const isPermitted = useNotificationPermission() === 'granted'
  // The device holds a limited number of reminders, so each return schedules the next ones.
  const foregroundCount = useForegroundCount()

  useEffect(() => {
    if (!isEnabled) pushService.replaceReminders([])
    else if (isPermitted && schedule) {
      pushService.replaceReminders([
        ...buildPlanReminders(registrations ?? []),
        ...buildReminders(schedule, t),
      ])
    }
  }, [foregroundCount, isEnabled, isPermitted, pushService, registrations, schedule, t])
}

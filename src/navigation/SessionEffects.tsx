import { RejectedDoseSheet } from '../screens/attendance/doses/RejectedDoseSheet'
import { useAttendanceSync } from '../screens/attendance/sync/useAttendanceSync'
import { useRejectionAlert } from '../screens/attendance/sync/useRejectionAlert'
import { useRosterPrefetch } from '../screens/attendance/sync/useRosterPrefetch'
import { useDeviceAlerts } from '../screens/notifications/useDeviceAlerts'
import { useLiveNotifications } from '../screens/notifications/useLiveNotifications'
import { usePushRegistration } from '../screens/notifications/usePushRegistration'
import { useReminders } from '../screens/notifications/useReminders'
import { useLanguageSync } from '../screens/settings/useLanguageSync'
import { useBusyNotice } from './useBusyNotice'
import { useOfflineAnnouncement } from './useOfflineAnnouncement'

/** Runs the hooks that last as long as a session. They may use `useMe` and `useOpenTarget`. */
export function SessionEffects() {
  useBusyNotice()
  useOfflineAnnouncement()
  useDeviceAlerts()
  useLiveNotifications()
  usePushRegistration()
  useReminders()
  useLanguageSync()
  useAttendanceSync()
  useRejectionAlert()
  useRosterPrefetch()
  return <RejectedDoseSheet />
}

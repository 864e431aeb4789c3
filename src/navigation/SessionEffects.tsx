import { useDeviceAlerts } from '../screens/notifications/useDeviceAlerts'
import { useLiveNotifications } from '../screens/notifications/useLiveNotifications'
import { usePushRegistration } from '../screens/notifications/usePushRegistration'
import { useReminders } from '../screens/notifications/useReminders'
import { useLanguageSync } from '../screens/settings/useLanguageSync'
import { useBusyNotice } from './useBusyNotice'

/** Runs the hooks that last as long as a session. They may use `useMe` and `useOpenTarget`. */
export function SessionEffects() {
  useBusyNotice()
  useDeviceAlerts()
  useLiveNotifications()
  usePushRegistration()
  useReminders()
  useLanguageSync()
  return null
}

import notifee, { AuthorizationStatus } from 'react-native-notify-kit'
import { v4 as generateUuid } from 'uuid'

import { createEventChannel } from '../createEventChannel'
import type {
  KeyValueStorage,
  PermissionStatus,
  PushMessage,
  PushService,
} from '../PlatformServices'
import {
  canScheduleExactAlarms,
  clearNotifications,
  replaceReminders,
  showNotification,
} from './localNotifications'
import { memoizeAsync } from './memoizeAsync'
import { listenForNotificationPresses } from './notificationPresses'

const DEVICE_TOKEN_KEY = 'deviceToken'
const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested'

/** There is no push vendor: the device token is a random id of this installation. */
export function createPushService(installationStorage: KeyValueStorage): PushService {
  const messages = createEventChannel<PushMessage>()

  const getDeviceToken = memoizeAsync(async () => {
    const token = (await installationStorage.getItem(DEVICE_TOKEN_KEY)) ?? generateUuid()
    await installationStorage.setItem(DEVICE_TOKEN_KEY, token)
    return token
  })

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted'
    }
    // Android reports DENIED both before the first prompt and after the user denies it.
    const wasRequested = await installationStorage.getItem(PERMISSION_REQUESTED_KEY)
    return wasRequested ? 'denied' : 'undetermined'
  }

  return {
    async register() {
      if ((await getPermissionStatus()) === 'undetermined') {
        await notifee.requestPermission()
        await installationStorage.setItem(PERMISSION_REQUESTED_KEY, 'true')
      }
      return (await getPermissionStatus()) === 'granted' ? getDeviceToken() : null
    },
    getPermissionStatus,
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
    onNotificationPress: listenForNotificationPresses(),
    showNotification,
    replaceReminders,
    canScheduleExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    clearNotifications,
  }
}

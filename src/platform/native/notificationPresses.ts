import { Platform } from 'react-native'
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit'

import { createEventChannel } from '../createEventChannel'
import type { NotificationPress, PushService } from '../PlatformServices'

/** Must run at startup: Android delivers a background press before any component mounts. */
export function listenForNotificationPresses(): PushService['onNotificationPress'] {
  const presses = createEventChannel<NotificationPress>()
  let pendingPress: NotificationPress | null = null

  function handlePress(notification: Notification | undefined) {
    const id = notification?.id
    const target = notification?.data?.target
    if (id === undefined || typeof target !== 'string') {
      return
    }
    if (presses.hasListeners()) {
      presses.emit({ id, target })
    } else {
      pendingPress = { id, target }
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification)
    }
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((initial) => handlePress(initial?.notification))
  }

  return (listener) => {
    if (pendingPress !== null) {
      listener(pendingPress)
      pendingPress = null
    }
    return presses.subscribe(listener)
  }
}

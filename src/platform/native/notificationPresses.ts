import { Platform } from 'react-native'
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit'

import { createEventChannel } from '../createEventChannel'
import type { PushService } from '../PlatformServices'

/** Must run at startup: Android delivers a background press before any component mounts. */
export function listenForNotificationPresses(): PushService['onNotificationPress'] {
  const presses = createEventChannel<string>()
  let pendingTarget: string | null = null

  function handlePress(notification: Notification | undefined) {
    const target = notification?.data?.target
    if (typeof target !== 'string') {
      return
    }
    if (presses.hasListeners()) {
      presses.emit(target)
    } else {
      pendingTarget = target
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
    if (pendingTarget !== null) {
      listener(pendingTarget)
      pendingTarget = null
    }
    return presses.subscribe(listener)
  }
}

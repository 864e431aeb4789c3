import { Platform } from 'react-native'
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit'

import type { PushMessage, Reminder } from '../PlatformServices'
import { createTaskQueue } from '../createTaskQueue'

const ANDROID_CHANNEL = {
  id: 'default',
  name: 'Fieldhouse',
  importance: AndroidImportance.HIGH,
  sound: 'default',
}
// The library's limit on Android. iOS allows 64.
const MAX_REMINDER_COUNT = 50

// Operations run in call order, so a replacement in progress cannot outlive a sign-out.
const enqueueTask = createTaskQueue()

export function showNotification(message: PushMessage): Promise<void> {
  return enqueueTask(async () => {
    await notifee.createChannel(ANDROID_CHANNEL)
    await notifee.displayNotification(toNotification(message))
  })
}

export function replaceReminders(reminders: Reminder[]): Promise<void> {
  return enqueueTask(async () => {
    await notifee.createChannel(ANDROID_CHANNEL)
    await notifee.cancelTriggerNotifications()
    const nextReminders = reminders
      .filter((reminder) => reminder.triggerAt.getTime() > Date.now())
      .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
      .slice(0, MAX_REMINDER_COUNT)
    await Promise.all(nextReminders.map(scheduleReminder))
  })
}

export function clearNotifications(): Promise<void> {
  return enqueueTask(() => notifee.cancelAllNotifications())
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  return notifee.createTriggerNotification(toNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerAt.getTime(),
    // An inexact alarm fires in Doze mode without the SCHEDULE_EXACT_ALARM permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  })
}

function toNotification(message: PushMessage): Notification {
  const body = escapeText(message.body)
  return {
    id: message.id,
    title: escapeText(message.title),
    body,
    data: { target: message.target },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // BIGTEXT lets a long body expand. The library rejects an empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
    },
    ios: { sound: 'default' },
  }
}

/** On Android the library parses notification text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text
}

import { Platform } from 'react-native'
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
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

// What this process has scheduled, by id. Each launch schedules every reminder once, because a
// force stop on Android removes the alarms while the library still lists them as pending.
const scheduledContents = new Map<string, string>()

export function showNotification(message: PushMessage): Promise<void> {
  return enqueueTask(async () => {
    await notifee.createChannel(ANDROID_CHANNEL)
    await notifee.displayNotification(toNotification(message))
  })
}

export function replaceReminders(reminders: Reminder[]): Promise<void> {
  return enqueueTask(async () => {
    await notifee.createChannel(ANDROID_CHANNEL)
    const pendingTimestamps = await getPendingTimestamps()
    const isPending = ({ id, triggerAt }: Reminder) =>
      pendingTimestamps.get(id) === triggerAt.getTime()
    // A reminder that is due but still pending has a delayed alarm, which must not be cancelled.
    const nextReminders = reminders
      .filter((reminder) => isInFuture(reminder) || isPending(reminder))
      .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
      .slice(0, MAX_REMINDER_COUNT)

    const nextIds = new Set(nextReminders.map(({ id }) => id))
    const obsoleteIds = [...pendingTimestamps.keys()].filter((id) => !nextIds.has(id))
    if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds)

    const changedReminders = nextReminders.filter(
      (reminder) =>
        !isPending(reminder) || scheduledContents.get(reminder.id) !== JSON.stringify(reminder),
    )
    await Promise.all(changedReminders.filter(isInFuture).map(scheduleReminder))
  })
}

export function clearNotifications(): Promise<void> {
  return enqueueTask(() => notifee.cancelAllNotifications())
}

/** Always true on iOS and before Android 12. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings()
  return android.alarm !== AndroidNotificationSetting.DISABLED
}

function isInFuture({ triggerAt }: Reminder): boolean {
  return triggerAt.getTime() > Date.now()
}

async function getPendingTimestamps(): Promise<Map<string, number>> {
  const pendingNotifications = await notifee.getTriggerNotifications()
  return new Map(
    pendingNotifications.flatMap(({ notification: { id }, trigger }) =>
      id && trigger.type === TriggerType.TIMESTAMP ? [[id, trigger.timestamp]] : [],
    ),
  )
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createTriggerNotification(toNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.triggerAt.getTime(),
    // Without SCHEDULE_EXACT_ALARM the library sets an inexact alarm, and replaces it with an
    // exact one when the permission is granted.
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  })
  scheduledContents.set(reminder.id, JSON.stringify(reminder))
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

import { createEventChannel } from '../src/platform/createEventChannel'
import type {
  NotificationPress,
  PermissionStatus,
  PushMessage,
  PushService,
  Reminder,
} from '../src/platform/PlatformServices'

export const SAMPLE_MESSAGES: PushMessage[] = [
  {
    id: 'sample-waitlist-promotion',
    title: "You're in!",
    body: 'A spot opened in Power Cycle, and it is yours.',
    target: 'schedule/registrations',
  },
  {
    id: 'sample-payment-receipt',
    title: 'Payment received',
    body: 'Thank you. We received your payment of $45.00.',
    target: 'financials',
  },
]

/** An in-memory PushService. Tests and the browser console simulate device events through it. */
export class FakePushService implements PushService {
  permissionStatus: PermissionStatus = 'undetermined'
  areExactAlarmsPermitted = true
  displayedMessages: PushMessage[] = []
  reminders: Reminder[] = []

  private readonly messages = createEventChannel<PushMessage>()
  private readonly presses = createEventChannel<NotificationPress>()

  onMessage = this.messages.subscribe
  emitMessage = this.messages.emit
  onNotificationPress = this.presses.subscribe
  pressNotification = this.presses.emit

  emitSampleMessages = () => SAMPLE_MESSAGES.forEach(this.emitMessage)

  register = async () => {
    if (this.permissionStatus === 'denied') {
      return null
    }
    this.permissionStatus = 'granted'
    return 'fake-device-token'
  }

  getPermissionStatus = async () => this.permissionStatus

  showNotification = async (message: PushMessage) => {
    this.displayedMessages.push(message)
  }

  replaceReminders = async (reminders: Reminder[]) => {
    this.reminders = reminders.filter((reminder) => reminder.triggerAt.getTime() > Date.now())
  }

  canScheduleExactAlarms = async () => this.areExactAlarmsPermitted

  openAlarmSettings = async () => {
    this.areExactAlarmsPermitted = true
  }

  clearNotifications = async () => {
    this.displayedMessages = []
    this.reminders = []
  }
}

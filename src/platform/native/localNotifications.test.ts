// The library's JavaScript runs, with its validation, over a fake of its Android module.
import type { Notification, TimestampTrigger } from 'react-native-notify-kit'

const MESSAGE = { id: '1', title: 'Arts & Crafts', body: 'Ages <6', target: 'registrations/7' }
const START_TIME = Date.parse('2027-03-01T12:00:00Z')
const HOUR_MS = 3_600_000
const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3

const pending = new Map<string, { notification: Notification; trigger: TimestampTrigger }>()

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    pending.set(notification.id, { notification, trigger })
  }),
  getTriggerNotifications: async () => [...pending.values()],
  cancelAllNotifications: async () => pending.clear(),
  cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach((id) => pending.delete(id)),
  getNotificationSettings: jest.fn(),
}

/** Loads the modules as a new process does. `pending` outlives it. */
function launchApp(platform = 'android'): typeof import('./localNotifications') {
  jest.resetModules()
  const { Platform, NativeModules } = jest.requireActual('react-native')
  Platform.OS = platform
  NativeModules.NotifeeApiModule = nativeModule
  return jest.requireActual('./localNotifications')
}

function createReminder(id: string, hoursFromStart: number) {
  return { ...MESSAGE, id, triggerAt: new Date(START_TIME + hoursFromStart * HOUR_MS) }
}

function setHoursFromStart(hours: number) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + hours * HOUR_MS)
}

let app: ReturnType<typeof launchApp>

beforeEach(() => {
  jest.clearAllMocks()
  pending.clear()
  setHoursFromStart(0)
  app = launchApp()
})

test('attaches the target to a displayed notification', async () => {
  await app.showNotification(MESSAGE)

  expect(nativeModule.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ data: { target: 'registrations/7' } }),
  )
})

test.each([
  ['ios', { title: 'Arts & Crafts', body: 'Ages <6' }],
  ['android', { title: 'Arts &amp; Crafts', body: 'Ages &lt;6' }],
])('displays markup characters as text on %s', async (platform, expectedText) => {
  await launchApp(platform).showNotification(MESSAGE)

  expect(nativeModule.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedText),
  )
})

test('requests an exact alarm', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])

  expect(pending.get('yoga')?.trigger.alarmManager).toEqual({
    type: SET_EXACT_AND_ALLOW_WHILE_IDLE,
  })
})

test.each([
  [0, false],
  [1, true],
])('the alarm setting %d permits exact alarms: %s', async (alarm, expectedResult) => {
  nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } })

  expect(await app.canScheduleExactAlarms()).toBe(expectedResult)
})

test('cancels reminders that are not in the new set', async () => {
  await app.replaceReminders([createReminder('yoga', 1), createReminder('swim', 2)])

  await app.replaceReminders([createReminder('swim', 2)])

  expect([...pending.keys()]).toEqual(['swim'])
})

test('does not schedule an unchanged reminder again', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])

  await app.replaceReminders([createReminder('yoga', 1)])

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1)
})

test.each([
  [{ body: 'Studio 2' }, { notification: { body: 'Studio 2' } }],
  [createReminder('yoga', 2), { trigger: { timestamp: START_TIME + 2 * HOUR_MS } }],
])('reschedules a reminder after the change %j', async (change, expectedEntry) => {
  await app.replaceReminders([createReminder('yoga', 1)])

  await app.replaceReminders([{ ...createReminder('yoga', 1), ...change }])

  expect(pending.get('yoga')).toMatchObject(expectedEntry)
})

test('sets the alarms again after a launch, because a force stop removes them', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])

  await launchApp().replaceReminders([createReminder('yoga', 1)])

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(2)
})

test('keeps a due reminder whose alarm is delayed', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])
  setHoursFromStart(1.25)

  await launchApp().replaceReminders([createReminder('yoga', 1)])

  expect([...pending.keys()]).toEqual(['yoga'])
})

test('cancels a reminder whose time moved into the past', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])

  await app.replaceReminders([createReminder('yoga', -0.5)])

  expect([...pending.keys()]).toEqual([])
})

test('skips a reminder in the past', async () => {
  await app.replaceReminders([createReminder('yoga', -1), createReminder('swim', 2)])

  expect([...pending.keys()]).toEqual(['swim'])
})

test('schedules only the 50 earliest reminders', async () => {
  const earliestIds = Array.from({ length: 50 }, (_, index) => `class-${index}`)

  await app.replaceReminders([
    createReminder('latest', 2),
    ...earliestIds.map((id) => createReminder(id, 1)),
  ])

  expect([...pending.keys()]).toEqual(earliestIds)
})

test('clears the reminders of a replacement that is still in progress', async () => {
  await Promise.all([app.replaceReminders([createReminder('yoga', 1)]), app.clearNotifications()])

  expect([...pending.keys()]).toEqual([])
})

test('schedules the same reminder again after a sign-out', async () => {
  await app.replaceReminders([createReminder('yoga', 1)])
  await app.clearNotifications()

  await app.replaceReminders([createReminder('yoga', 1)])

  expect([...pending.keys()]).toEqual(['yoga'])
})

test('schedules a reminder whose first attempt failed', async () => {
  nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('database full'))
  await app.replaceReminders([createReminder('yoga', 1)]).catch(() => undefined)

  await app.replaceReminders([createReminder('yoga', 1)])

  expect([...pending.keys()]).toEqual(['yoga'])
})

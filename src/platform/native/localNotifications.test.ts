import { Platform } from 'react-native'
import notifee from 'react-native-notify-kit'

import { clearNotifications, replaceReminders, showNotification } from './localNotifications'

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'))

const MESSAGE = { id: '1', title: 'Arts & Crafts', body: 'Ages <6', target: 'registrations/7' }
const HOUR_MS = 3_600_000

const scheduledIds = new Set<string>()

function createReminder(id: string, hoursFromNow: number) {
  return { ...MESSAGE, id, triggerAt: new Date(Date.now() + hoursFromNow * HOUR_MS) }
}

beforeEach(() => {
  scheduledIds.clear()
  jest
    .mocked(notifee.cancelTriggerNotifications)
    .mockImplementation(async () => scheduledIds.clear())
  jest.mocked(notifee.cancelAllNotifications).mockImplementation(async () => scheduledIds.clear())
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async ({ id = '' }) => {
    scheduledIds.add(id)
    return id
  })
})

test('attaches the target to a displayed notification', async () => {
  await showNotification(MESSAGE)

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ data: { target: 'registrations/7' } }),
  )
})

test.each([
  ['ios', { title: 'Arts & Crafts', body: 'Ages <6' }],
  ['android', { title: 'Arts &amp; Crafts', body: 'Ages &lt;6' }],
] as const)('displays markup characters as text on %s', async (platform, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platform)

  await showNotification(MESSAGE)

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedText),
  )
})

test('cancels reminders that are not in the new set', async () => {
  await replaceReminders([createReminder('yoga', 1), createReminder('swim', 2)])

  await replaceReminders([createReminder('swim', 2)])

  expect([...scheduledIds]).toEqual(['swim'])
})

test('skips a reminder in the past', async () => {
  await replaceReminders([createReminder('yoga', -1), createReminder('swim', 2)])

  expect([...scheduledIds]).toEqual(['swim'])
})

test('schedules only the 50 earliest reminders', async () => {
  const earliestIds = Array.from({ length: 50 }, (_, index) => `class-${index}`)

  await replaceReminders([
    createReminder('latest', 2),
    ...earliestIds.map((id) => createReminder(id, 1)),
  ])

  expect([...scheduledIds]).toEqual(earliestIds)
})

test('clears the reminders of a replacement that is still in progress', async () => {
  await Promise.all([replaceReminders([createReminder('yoga', 1)]), clearNotifications()])

  expect([...scheduledIds]).toEqual([])
})

test('schedules reminders after an earlier replacement failed', async () => {
  jest.mocked(notifee.createTriggerNotification).mockRejectedValueOnce(new Error('database full'))
  await replaceReminders([createReminder('yoga', 1)]).catch(() => undefined)

  await replaceReminders([createReminder('swim', 2)])

  expect([...scheduledIds]).toEqual(['swim'])
})

import { act, waitFor } from '@testing-library/react-native'

import { api, type ScheduleItem } from '../../api/generated'
import { accountPreferencesChanged } from '../../redux/preferences'
import { pushSlice } from '../../redux/push'
import { createScheduleItem } from '../../testing/factories/registrations'
import { mockSchedule } from '../../testing/mockSchedule'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { useReminders } from './useReminders'

async function renderReminders(schedule: ScheduleItem[]) {
  mockSchedule(schedule)
  const { services, store } = await renderSessionHook(useReminders)
  const { replaceReminders } = services.pushService
  await act(async () => store.dispatch(pushSlice.actions.permissionStatusLoaded('granted')))
  await waitFor(() => expect(replaceReminders).toHaveBeenCalled())
  return { store, getReminders: () => replaceReminders.mock.lastCall?.[0] }
}

test('schedules a reminder one hour before a booking', async () => {
  const { getReminders } = await renderReminders([createScheduleItem()])

  expect(getReminders()).toEqual([
    {
      id: 'reminder:session-1',
      title: 'Power Cycle starts at 12:00 PM',
      body: 'Dana · Studio B · Riverside',
      target: 'registrations/registration-1',
      triggerAt: new Date('2099-01-13T17:00:00Z'),
    },
  ])
})

test('schedules one reminder for two people in the same session', async () => {
  const item = createScheduleItem()
  const participants = [{ ...item.participants[0], firstName: 'Marcus' }]

  const { getReminders } = await renderReminders([item, createScheduleItem({ participants })])

  expect(getReminders()).toMatchObject([{ body: 'Dana and Marcus · Studio B · Riverside' }])
})

test.each(['waitlisted', 'requested'] as const)('skips a %s item', async (status) => {
  const { getReminders } = await renderReminders([createScheduleItem({ status })])

  expect(getReminders()).toEqual([])
})

test('removes the reminder of a cancelled booking', async () => {
  const { getReminders, store } = await renderReminders([createScheduleItem()])
  mockSchedule([])

  await act(async () => store.dispatch(api.util.invalidateTags(['registrations'])))

  await waitFor(() => expect(getReminders()).toEqual([]))
})

test('removes every reminder when the toggle is turned off', async () => {
  const { getReminders, store } = await renderReminders([createScheduleItem()])

  await act(async () =>
    store.dispatch(accountPreferencesChanged({ userId: 'user-dana', areRemindersEnabled: false })),
  )

  expect(getReminders()).toEqual([])
})

import { act, fireEvent, screen } from '@testing-library/react-native'

import { createNotification } from '../testing/factories/notifications'
import { createScheduleItem } from '../testing/factories/registrations'
import { FakeWebSocket } from '../testing/FakeWebSocket'
import { mockResponse } from '../testing/mockApi'
import { mockSchedule } from '../testing/mockSchedule'
import { renderApp } from '../testing/renderApp'

const notification = createNotification({ target: 'schedule/schedule' })

/** Changes the schedule on the server, and announces that with a refetch after 150 seconds. */
async function receiveMassNotification(target?: string) {
  mockSchedule([createScheduleItem({ title: 'Power Cycle' })])
  const app = await renderApp({ target })
  await screen.findByText('Power Cycle')
  mockSchedule([createScheduleItem({ title: 'Aqua Fit' })])
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.5)
  act(() =>
    FakeWebSocket.getLatest().emitMessage({
      type: 'notification_created',
      notification,
      refetchWindowSeconds: 300,
    }),
  )
  return app
}

test('opening a screen refetches what a mass notification has changed', async () => {
  await receiveMassNotification()

  fireEvent.press(screen.getByText('Schedule'))

  expect(await screen.findByText('Aqua Fit')).toBeOnTheScreen()
})

test('pressing the alert refetches a target that is already open', async () => {
  mockResponse('POST /notifications/:id/read')
  const { services } = await receiveMassNotification(notification.target)

  act(() => services.pushService.pressNotification(notification))

  expect(await screen.findByText('Aqua Fit')).toBeOnTheScreen()
})

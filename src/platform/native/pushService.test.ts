import { waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit'

import { createFakeStorage } from '../../testing/fakePlatformServices'
import { createPushService } from './pushService'

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'))

const PRESS = { id: 'notification-1', target: 'registrations/7' }
const NOTIFICATION = { id: PRESS.id, data: { target: PRESS.target } }
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } }

/** Follows Android: the status is DENIED until the user answers the prompt. */
function mockPromptAnswer(answer: AuthorizationStatus) {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED } as NotificationSettings
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings)
  jest
    .mocked(notifee.requestPermission)
    .mockImplementation(async () => Object.assign(settings, { authorizationStatus: answer }))
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null)
})

describe('permission', () => {
  test('returns the same device token after a restart', async () => {
    mockPromptAnswer(AuthorizationStatus.AUTHORIZED)
    const installationStorage = createFakeStorage()
    const firstToken = await createPushService(installationStorage).register()

    const secondToken = await createPushService(installationStorage).register()

    expect(firstToken).toHaveLength(36)
    expect(secondToken).toBe(firstToken)
  })

  test('returns no token when the user refuses', async () => {
    mockPromptAnswer(AuthorizationStatus.DENIED)

    expect(await createPushService(createFakeStorage()).register()).toBeNull()
  })

  test('is undetermined before the first prompt', async () => {
    mockPromptAnswer(AuthorizationStatus.DENIED)

    expect(await createPushService(createFakeStorage()).getPermissionStatus()).toBe('undetermined')
  })

  test('does not prompt again after a denial', async () => {
    mockPromptAnswer(AuthorizationStatus.DENIED)
    const pushService = createPushService(createFakeStorage())
    await pushService.register()

    await pushService.register()

    expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
  })
})

describe('onMessage', () => {
  const message = { id: '1', title: 'Booked', body: 'Aqua Fit', target: PRESS.target }

  test('receives an emitted message', () => {
    const pushService = createPushService(createFakeStorage())
    const listener = jest.fn()
    pushService.onMessage(listener)

    pushService.emitMessage(message)

    expect(listener).toHaveBeenCalledWith(message)
  })

  test('receives nothing after unsubscribing', () => {
    const pushService = createPushService(createFakeStorage())
    const listener = jest.fn()
    const unsubscribe = pushService.onMessage(listener)

    unsubscribe()
    pushService.emitMessage(message)

    expect(listener).not.toHaveBeenCalled()
  })
})

describe('onNotificationPress', () => {
  const listener = jest.fn()

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'receives the id and target of a press from %s',
    (source) => {
      createPushService(createFakeStorage()).onNotificationPress(listener)

      jest.mocked(notifee[source]).mock.lastCall?.[0](PRESS_EVENT)

      expect(listener).toHaveBeenCalledWith(PRESS)
    },
  )

  test('ignores a dismissed notification', () => {
    createPushService(createFakeStorage()).onNotificationPress(listener)

    jest
      .mocked(notifee.onForegroundEvent)
      .mock.lastCall?.[0]({ ...PRESS_EVENT, type: EventType.DISMISSED })

    expect(listener).not.toHaveBeenCalled()
  })

  test('delivers a press made before any subscription exactly once', () => {
    const pushService = createPushService(createFakeStorage())
    jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](PRESS_EVENT)

    pushService.onNotificationPress(listener)
    pushService.onNotificationPress(listener)

    expect(listener.mock.calls).toEqual([[PRESS]])
  })

  test('receives the id and target of the notification that launched the app', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification: NOTIFICATION, pressAction: { id: 'default' } })

    createPushService(createFakeStorage()).onNotificationPress(listener)

    await waitFor(() => expect(listener).toHaveBeenCalledWith(PRESS))
  })
})

import { FakeWebSocket } from '../../testing/FakeWebSocket'
import { openLiveConnection } from './liveConnection'

function openConnection() {
  const options = {
    apiUrl: 'https://api.fieldhouse.test',
    getAccessToken: jest.fn(() => 'access-1'),
    onMessage: jest.fn(),
    onNotificationMissed: jest.fn(),
    onReconnected: jest.fn(),
    onTokenRejected: jest.fn(),
  }
  return { ...options, closeConnection: openLiveConnection(options) }
}

function dropSocketAndAdvance(elapsedMs: number) {
  FakeWebSocket.getLatest().emitClose(1006)
  jest.advanceTimersByTime(elapsedMs)
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.spyOn(Math, 'random').mockReturnValue(0)
})

afterEach(() => {
  jest.useRealTimers()
  jest.mocked(Math.random).mockRestore()
})

test('sends the access token as a message and not in the URL', () => {
  openConnection()
  const socket = FakeWebSocket.getLatest()

  socket.emitOpen()

  expect(socket.url).toBe('wss://api.fieldhouse.test/notifications/live')
  expect(socket.send).toHaveBeenCalledWith('access-1')
})

test('reconnects with the current access token', () => {
  openConnection().getAccessToken.mockReturnValue('access-2')

  dropSocketAndAdvance(1_000)
  FakeWebSocket.instances[1].emitOpen()

  expect(FakeWebSocket.instances[1].send).toHaveBeenCalledWith('access-2')
})

test.each([
  [1_999, 2],
  [2_000, 3],
])('%i ms after a second failure, %i sockets have been opened', (elapsedMs, expectedCount) => {
  openConnection()
  dropSocketAndAdvance(1_000)

  dropSocketAndAdvance(elapsedMs)

  expect(FakeWebSocket.instances).toHaveLength(expectedCount)
})

test('a message resets the retry delay', () => {
  openConnection()
  dropSocketAndAdvance(1_000)
  FakeWebSocket.getLatest().emitMessage({ type: 'ready' })

  dropSocketAndAdvance(1_000)

  expect(FakeWebSocket.instances).toHaveLength(3)
})

test('closing the connection cancels a scheduled retry', () => {
  const { closeConnection } = openConnection()
  dropSocketAndAdvance(500)

  closeConnection()
  jest.runAllTimers()

  expect(FakeWebSocket.instances).toHaveLength(1)
})

test.each([
  [null, 0],
  [600, 0],
  [200, 1],
])(
  'after a 5-minute outage, a notification age of %s seconds reports %i missed',
  (lastNotificationAgeSeconds, expectedCount) => {
    const { onNotificationMissed } = openConnection()
    jest.advanceTimersByTime(3_600_000)
    FakeWebSocket.getLatest().emitMessage({ type: 'notifications_read' })
    dropSocketAndAdvance(300_000)

    FakeWebSocket.getLatest().emitMessage({ type: 'ready', lastNotificationAgeSeconds })

    expect(onNotificationMissed).toHaveBeenCalledTimes(expectedCount)
  },
)

import type { LiveMessage } from '../api/generated'

/** Replaces the global WebSocket. A test simulates server events with the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = []

  readonly url: string
  send = jest.fn()
  close = jest.fn()
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null

  constructor(url: string) {
    this.url = url
    FakeWebSocket.instances.push(this)
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1)
    if (!socket) throw new Error('No WebSocket has been opened')
    return socket
  }

  emitOpen() {
    this.onopen?.()
  }

  emitMessage(message: Pick<LiveMessage, 'type'> & Partial<LiveMessage>) {
    this.onmessage?.({
      data: JSON.stringify({
        notification: null,
        shouldAlert: false,
        refetchWindowSeconds: 0,
        lastNotificationAgeSeconds: null,
        ...message,
      }),
    })
  }

  emitClose(code: number) {
    this.onclose?.({ code })
  }
}

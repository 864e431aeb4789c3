import type { LiveMessage } from '../../api/generated'

type Options = {
  apiUrl: string
  getAccessToken(): string | null
  onMessage(message: LiveMessage): void
  /** Called after connecting, when a notification may have been created while disconnected. */
  onNotificationMissed(): void
  /** Called after each connection but the first. The read state may have changed meanwhile. */
  onReconnected(): void
  /** Called when the server rejects the access token. It must be renewed for the next attempt. */
  onTokenRejected(): void
}

const CLOSE_CODE_UNAUTHENTICATED = 4401
const BASE_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 30_000
/** Covers requests that started before the socket, and transactions that were slow to commit. */
const SYNC_MARGIN_MS = 30_000

/** Keeps a WebSocket open, reconnecting with backoff. Returns a function that closes it. */
export function openLiveConnection(options: Options): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/notifications/live`
  let socket: WebSocket
  // `syncedAt` starts at the current time, because the caller refetches when it opens a connection.
  let syncedAt = Date.now()
  let retryCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function handleMessage(message: LiveMessage) {
    if (hasNotificationSince(message, syncedAt - SYNC_MARGIN_MS)) options.onNotificationMissed()
    else if (retryCount > 0) options.onReconnected()
    syncedAt = Date.now()
    retryCount = 0
    options.onMessage(message)
  }

  function openSocket() {
    socket = new WebSocket(url)
    // A token in the URL would be written to proxy logs.
    socket.onopen = () => socket.send(options.getAccessToken() ?? '')
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(String(data)))
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_UNAUTHENTICATED) options.onTokenRejected()
      retryTimer = setTimeout(openSocket, calculateRetryDelay(retryCount))
      retryCount += 1
    }
  }

  openSocket()
  return () => {
    clearTimeout(retryTimer)
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    socket.close()
  }
}

function hasNotificationSince(message: LiveMessage, timestamp: number): boolean {
  const ageSeconds = message.lastNotificationAgeSeconds
  return ageSeconds !== null && Date.now() - ageSeconds * 1_000 >= timestamp
}

/** Jitter prevents all clients from reconnecting at once after a server restart. */
function calculateRetryDelay(retryCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) * (1 + Math.random())
}

import type { LiveMessage } from '../../api/generated'

type Options = {
  apiUrl: string
  getAccessToken(): string | null
  onMessage(message: LiveMessage): void
  /** Called when the server rejects the access token. It must be renewed for the next attempt. */
  onTokenRejected(): void
}

const CLOSE_CODE_UNAUTHENTICATED = 4401
const BASE_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 30_000

/** Keeps a WebSocket open, reconnecting with backoff. Returns a function that closes it. */
export function openLiveConnection(options: Options): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/notifications/live`
  let socket: WebSocket
  let retryCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function openSocket() {
    socket = new WebSocket(url)
    // A token in the URL would be written to proxy logs.
    socket.onopen = () => socket.send(options.getAccessToken() ?? '')
    socket.onmessage = ({ data }) => {
      retryCount = 0
      options.onMessage(JSON.parse(String(data)))
    }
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

/** Jitter keeps the clients of a restarted server from returning together. */
function calculateRetryDelay(retryCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) * (1 + Math.random())
}

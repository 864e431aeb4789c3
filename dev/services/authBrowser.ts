import type { AuthBrowser, AuthBrowserResult } from '../../src/platform/PlatformServices'

const CLOSE_POLL_INTERVAL_MS = 200

/** Opens the hosted sign-in page in a popup, which preview-callback.html reports back from. */
export const authBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl) {
    const popup = window.open(authorizationUrl, '_blank', 'popup,width=390,height=844')
    return popup === null ? { status: 'error' } : waitForPopupResult(popup)
  },
}

function waitForPopupResult(popup: Window): Promise<AuthBrowserResult> {
  return new Promise((resolve) => {
    const closePoll = window.setInterval(() => {
      if (popup.closed) {
        finishSession({ status: 'cancelled' })
      }
    }, CLOSE_POLL_INTERVAL_MS)

    function handleMessage(event: MessageEvent<string>) {
      if (event.source === popup && event.origin === window.location.origin) {
        finishSession({ status: 'redirected', url: event.data })
      }
    }

    function finishSession(result: AuthBrowserResult) {
      window.clearInterval(closePoll)
      window.removeEventListener('message', handleMessage)
      popup.close()
      resolve(result)
    }

    window.addEventListener('message', handleMessage)
  })
}

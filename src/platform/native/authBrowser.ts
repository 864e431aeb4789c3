import { closeBrowser, openBrowser } from '@swan-io/react-native-browser'
import { Linking } from 'react-native'

import type { AuthBrowser, AuthBrowserResult } from '../PlatformServices'

export const OAUTH_REDIRECT_URI = 'fieldhouse://auth/callback'

export const authBrowser: AuthBrowser = {
  openAuthSession: (authorizationUrl) =>
    new Promise((resolve) => {
      // Both platforms deliver the redirect before onClose, so the redirect settles the promise.
      const linkSubscription = Linking.addEventListener('url', ({ url }) => {
        if (url.startsWith(`${OAUTH_REDIRECT_URI}?`)) {
          finishSession({ status: 'redirected', url })
          closeBrowser()
        }
      })

      function finishSession(result: AuthBrowserResult) {
        linkSubscription.remove()
        resolve(result)
      }

      openBrowser(authorizationUrl, {
        dismissButtonStyle: 'cancel',
        onClose: () => finishSession({ status: 'cancelled' }),
      }).catch(() => finishSession({ status: 'error' }))
    }),
}

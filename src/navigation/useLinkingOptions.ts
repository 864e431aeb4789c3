import { useEffect, useMemo, useRef, useState } from 'react'
import { Linking } from 'react-native'

import { linking, type AppLinkingOptions } from './linking'

/**
 * Returns options that pass each link to the navigator once, and hold one that arrives while
 * nobody is signed in. The caller must outlive the navigator, which asks for the launch link again
 * whenever it mounts: after each sign-in and after a crash.
 */
export function useLinkingOptions(): AppLinkingOptions {
  // Read at once: on Android, a later link such as the sign-in redirect replaces it.
  const [launchUrl] = useState(() => Linking.getInitialURL())
  const isLaunchUrlConsumed = useRef(false)
  const pendingUrl = useRef<string | null>(null)
  const navigatorListener = useRef<((url: string) => void) | null>(null)

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (navigatorListener.current) navigatorListener.current(url)
      else if (linking.filter?.(url)) pendingUrl.current = url
    })
    return () => subscription.remove()
  }, [])

  return useMemo(
    () => ({
      ...linking,
      getInitialURL() {
        const url = pendingUrl.current ?? (isLaunchUrlConsumed.current ? null : launchUrl)
        isLaunchUrlConsumed.current = true
        pendingUrl.current = null
        return url
      },
      subscribe(listener) {
        navigatorListener.current = listener
        return () => {
          navigatorListener.current = null
        }
      },
    }),
    [launchUrl],
  )
}

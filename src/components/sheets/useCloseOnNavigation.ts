import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'

import { useLatestCallback } from '../core/useLatestCallback'

/**
 * Calls `onClose` when the app navigates under an open sheet, as after a tap on an alert. A sheet
 * with unsaved input stays open, so this returns true while it must wait, hidden, on its screen.
 */
export function useCloseOnNavigation(isOpen: boolean, onClose: () => void): boolean {
  const container = useContext(NavigationContainerRefContext)
  const closeSheet = useLatestCallback(onClose)
  const [isScreenCovered, setIsScreenCovered] = useState(false)

  useEffect(() => {
    if (!isOpen || !container) return
    let ownRoute = container.getCurrentRoute()
    const unsubscribe = container.addListener('state', () => {
      const route = container.getCurrentRoute()
      // There is no route yet while the navigator mounts.
      ownRoute ??= route
      const isOtherScreen = route?.key !== ownRoute?.key
      setIsScreenCovered(isOtherScreen)
      if (isOtherScreen || route?.params !== ownRoute?.params) closeSheet()
    })
    return () => {
      unsubscribe()
      setIsScreenCovered(false)
    }
  }, [closeSheet, container, isOpen])

  return isScreenCovered
}

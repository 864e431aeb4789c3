import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import type { PermissionStatus } from '../../platform/PlatformServices'
import { usePlatformServices } from '../../platform/PlatformServicesContext'

/** Requests the camera permission on mount, and again on the return from `openSettings`. */
export function useCameraPermission() {
  const { codeScanner, links } = usePlatformServices()
  const [permission, setPermission] = useState<PermissionStatus>('undetermined')
  const [isSettingsOpen, setIsSettingsOpen] = useState(false)

  useEffect(() => {
    if (!isSettingsOpen) {
      codeScanner.requestCameraPermission().then(setPermission)
      return
    }
    // Android's permission prompt also changes the app state, so a permanent listener would loop.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setIsSettingsOpen(false)
    })
    return () => subscription.remove()
  }, [codeScanner, isSettingsOpen])

  function openSettings() {
    setIsSettingsOpen(true)
    links.openAppSettings()
  }

  return { permission, openSettings }
}

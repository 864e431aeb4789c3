import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { usePlatformServices } from '../../platform/PlatformServicesContext'

/** Raises the brightness while the screen is focused. The service restores it in the background. */
export function useMaximumBrightness(): void {
  const { brightness } = usePlatformServices()
  useFocusEffect(
    useCallback(() => {
      brightness.maximizeBrightness()
      return () => {
        brightness.restoreBrightness()
      }
    }, [brightness]),
  )
}

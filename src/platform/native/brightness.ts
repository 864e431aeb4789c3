import { getBrightnessLevel, setBrightnessLevel } from '@adrianso/react-native-device-brightness'
import { AppState } from 'react-native'

import type { Brightness } from '../PlatformServices'
import { createTaskQueue } from '../createTaskQueue'

export function createBrightness(): Brightness {
  const enqueueTask = createTaskQueue()
  let isMaximumRequested = false
  let isAppActive = true
  // Null unless maximized. Android reports -1 for "follow the system", and accepts it back.
  let originalLevel: number | null = null

  async function applyLevel() {
    if (isMaximumRequested && isAppActive) {
      originalLevel ??= await getBrightnessLevel()
      await setBrightnessLevel(1)
    } else if (originalLevel !== null) {
      await setBrightnessLevel(originalLevel)
      originalLevel = null
    }
  }

  const updateLevel = () => enqueueTask(applyLevel).catch(() => undefined)

  // On iOS the level is system-wide, so it would stay at the maximum in other apps.
  AppState.addEventListener('change', (appState) => {
    isAppActive = appState === 'active'
    updateLevel()
  })

  return {
    maximizeBrightness() {
      isMaximumRequested = true
      return updateLevel()
    },
    restoreBrightness() {
      isMaximumRequested = false
      return updateLevel()
    },
  }
}

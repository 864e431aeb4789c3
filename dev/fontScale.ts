import { weakMapMemoize } from '@reduxjs/toolkit'
import { flushSync } from 'react-dom'
import { Dimensions, type ScaledSize } from 'react-native'

import { scaleText } from './scaleText'

type DimensionsListener = Parameters<typeof Dimensions.addEventListener>[1]

/**
 * Emulates the phone's text size setting, which react-native-web fixes at 1, and returns its
 * setter. Call it before the first render, so that it sees every `Dimensions` subscription.
 */
export function emulateFontScale(): (fontScale: number) => void {
  const { get: getDimensions, addEventListener } = Dimensions
  const listeners = new Set<DimensionsListener>()
  let currentScale = 1

  // `useWindowDimensions` requires the same object for unchanged dimensions.
  const addFontScale = weakMapMemoize((size: ScaledSize, fontScale: number) => ({
    ...size,
    fontScale,
  }))
  Dimensions.get = (name) => addFontScale(getDimensions(name), currentScale)
  Dimensions.addEventListener = (type, listener) => {
    const subscription = addEventListener(type, listener)
    listeners.add(listener)
    return {
      ...subscription,
      remove() {
        listeners.delete(listener)
        subscription.remove()
      },
    }
  }

  const observer = new MutationObserver(() => scaleText(currentScale))
  return function setFontScale(fontScale) {
    currentScale = fontScale
    const dimensions = { window: Dimensions.get('window'), screen: Dimensions.get('screen') }
    flushSync(() => listeners.forEach((listener) => listener(dimensions)))
    scaleText(fontScale)
    observer.observe(document.body, { childList: true, characterData: true, subtree: true })
  }
}

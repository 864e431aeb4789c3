import type { StackNavigationOptions } from '@react-navigation/stack'
import { Platform } from 'react-native'

import { useReduceMotion } from '../theme'

// iOS cross-fades, as its own apps do. With `none`, the stack would disable the back swipe, and
// would dispatch a swipe twice if it were enabled.
const REDUCED_MOTION_OPTIONS = Platform.select<StackNavigationOptions>({
  ios: { animation: 'fade', gestureDirection: 'horizontal' },
  default: { animation: 'none' },
})

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReduceMotion()
  return { headerShown: false, ...(isMotionReduced && REDUCED_MOTION_OPTIONS) }
}

import { useEffect, useState } from 'react'
import { Animated, Easing, PanResponder } from 'react-native'
import { useLatestCallback } from '../core/useLatestCallback'

const ENTRY_OFFSET = 320
const DISMISS_DISTANCE = 80

function animateToOpenPosition(translateY: Animated.Value) {
  const animation = Animated.timing(translateY, {
    toValue: 0,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  })
  animation.start()
  return animation
}

/** Slides a sheet in on mount, and provides the handlers that drag it down to close it. */
export function useSheetMotion(isMotionReduced: boolean, onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET))
  // A PanResponder holds gesture state, so it must outlive changes of `onClose`.
  const closeSheet = useLatestCallback(onClose)
  const [panResponder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderEnd: (_event, { dy }) => {
        animateToOpenPosition(translateY)
        if (dy > DISMISS_DISTANCE) {
          closeSheet()
        }
      },
    }),
  )

  useEffect(() => {
    const animation = animateToOpenPosition(translateY)
    return () => animation.stop()
  }, [translateY])

  const backdropOpacity = translateY.interpolate({
    inputRange: [0, ENTRY_OFFSET],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  })
  return { translateY, backdropOpacity, panHandlers: panResponder.panHandlers }
}

import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet } from 'react-native'
import { useReduceMotion } from '../../theme'

type Props = { children: ReactNode }

/** Pulses a layout of SkeletonBlocks and exposes it as one "Loading" element. */
export function Skeleton({ children }: Props) {
  const { t } = useTranslation('common')
  const isMotionReduced = useReduceMotion()
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    if (isMotionReduced) {
      return
    }
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true }),
    )
    const animation = Animated.loop(Animated.sequence(fades))
    animation.start()
    return () => animation.stop()
  }, [isMotionReduced, opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, { opacity }]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
})

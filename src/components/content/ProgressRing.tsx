import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useTheme, type ColorName } from '../../theme'

const STROKE_WIDTH = 3

type Props = {
  value: number
  total: number
  size?: number
  color?: ColorName
  children: ReactNode
}

/** Decorative: the caller also states the progress in text. */
export function ProgressRing({ value, total, size = 44, color = 'accent', children }: Props) {
  const { colors } = useTheme()
  const center = size / 2
  const radius = center - STROKE_WIDTH / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH }
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.outline} strokeOpacity={0.6} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeDasharray={[(value / total) * circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
})

import { StyleSheet, View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { useTheme } from '../../theme'

type Props = {
  /** `full` suits a screen, `corner` a header; `fitted` ends at the parent's lower edge. */
  variant?: keyof typeof LAYOUTS
  /** Defaults to a shade of the header. */
  laneColor?: string
}

const LAYOUTS = {
  full: { viewBox: '0 0 390 844', alignment: 'xMaxYMin meet', center: '280 220' },
  fitted: { viewBox: '0 0 390 456', alignment: 'xMaxYMax slice', center: '280 220' },
  corner: { viewBox: '0 0 390 224', alignment: 'xMaxYMax slice', center: '410 254' },
  card: { viewBox: '0 0 350 124', alignment: 'xMaxYMax meet', center: '405 186' },
}
const LANE_RADII = [60, 84, 108, 132, 156, 180, 204, 228]
const ACCENT_LANE_RADIUS = 132

/** Running-track lanes that fill the parent view, behind its other children. */
export function TrackArtwork({ variant = 'full', laneColor }: Props) {
  const { colors } = useTheme()
  const { viewBox, alignment, center } = LAYOUTS[variant]
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={alignment}>
        <G transform={`translate(${center}) rotate(-24)`} fill="none">
          {LANE_RADII.map((radius) => (
            <Path
              key={radius}
              d={`M500 ${-radius}H0a${radius} ${radius} 0 0 0 0 ${2 * radius}H500`}
              stroke={
                radius === ACCENT_LANE_RADIUS ? colors.accent : (laneColor ?? colors.headerSurface)
              }
              strokeWidth={radius === ACCENT_LANE_RADIUS ? 4 : 2}
            />
          ))}
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
})

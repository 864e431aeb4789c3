import { View, type DimensionValue } from 'react-native'
import { radii, useTheme } from '../../theme'

type Props = { width?: DimensionValue; height: number; radius?: number }

export function SkeletonBlock({ width = '100%', height, radius = radii.control }: Props) {
  const { colors } = useTheme()
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: colors.neutralContainer }}
    />
  )
}

import Svg, { Path } from 'react-native-svg'
import { brand } from '../../theme'

type Props = { size?: number; color?: string }

export function Logo({ size = 28, color = brand.white }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path d="M3.5 47V24.5a20.5 20.5 0 0 1 41 0V47" stroke={color} strokeWidth={5} />
      <Path d="M15 47V25.5a9 9 0 0 1 18 0V47" stroke={brand.orange} strokeWidth={5} />
    </Svg>
  )
}

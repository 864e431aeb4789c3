import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { brand } from '../../theme'
import { CoverPhoto } from './CoverPhoto'
import { getDrawing } from './motifs'

type Props = {
  category: string
  /** Replaces the category's drawing. */
  motif?: string
  /** An API path. The photo covers the motif once it has loaded. */
  photoUrl?: string | null
  height?: number
  /** Crops the drawing to a square of `height`. */
  square?: boolean
}

export function CategoryArtwork({ category, motif, photoUrl, height = 120, square }: Props) {
  const { hue, lines, dots, shading, outline, marker } = getDrawing(category, motif)
  return (
    <View
      aria-hidden
      style={{ width: square ? height : undefined, height, backgroundColor: hue.fill }}>
      <Svg
        width="100%"
        height={height}
        viewBox={square ? '216 0 120 120' : '0 0 350 120'}
        preserveAspectRatio="xMaxYMid slice"
        fill="none">
        {shading && <Path d={shading} stroke={brand.ink} strokeOpacity={0.3} strokeWidth={5} />}
        {lines && <Path d={lines} stroke={brand.white} strokeOpacity={0.45} strokeWidth={2} />}
        {dots && (
          <Path
            d={dots}
            stroke={brand.white}
            strokeOpacity={0.6}
            strokeWidth={4}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
        )}
        {outline && (
          <Path
            d={outline}
            stroke={brand.white}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {marker && <Path d={marker} fill={brand.white} />}
      </Svg>
      {photoUrl ? <CoverPhoto url={photoUrl} /> : null}
    </View>
  )
}

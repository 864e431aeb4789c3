import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { brand } from '../../theme'
import { CoverPhoto } from './CoverPhoto'
import { getMotif } from './motifs'

type Props = {
  category: string
  /** An API path. The photo covers the motif once it has loaded. */
  photoUrl?: string | null
  height?: number
}

export function CategoryArtwork({ category, photoUrl, height = 120 }: Props) {
  const { hue, lines, dots, shading, marker } = getMotif(category)
  return (
    <View aria-hidden style={{ height, backgroundColor: hue.fill }}>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 350 120"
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
        {marker && <Path d={marker} fill={brand.white} />}
      </Svg>
      {photoUrl ? <CoverPhoto url={photoUrl} /> : null}
    </View>
  )
}

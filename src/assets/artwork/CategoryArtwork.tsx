import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { CoverPhoto } from './CoverPhoto'
import { listPaths } from './drawing'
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
  const drawing = getDrawing(category, motif)
  return (
    <View
      aria-hidden
      style={{ width: square ? height : undefined, height, backgroundColor: drawing.hue.fill }}>
      <Svg
        width="100%"
        height={height}
        viewBox={square ? '216 0 120 120' : '0 0 350 120'}
        preserveAspectRatio="xMaxYMid slice"
        fill="none">
        {listPaths(drawing).map((attributes) => (
          <Path key={attributes.d} {...attributes} />
        ))}
      </Svg>
      {photoUrl ? <CoverPhoto url={photoUrl} /> : null}
    </View>
  )
}

import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii } from '../../theme'
import { CategoryArtwork } from './CategoryArtwork'

type Props = Omit<ComponentProps<typeof CategoryArtwork>, 'square'>

export const THUMBNAIL_SIZE = 64

export function ArtworkThumbnail({ height = THUMBNAIL_SIZE, ...props }: Props) {
  return (
    <View style={styles.frame}>
      <CategoryArtwork {...props} square height={height} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
})

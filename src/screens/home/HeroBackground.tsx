import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { useTheme } from '../../theme'

/** The distance from the header bar to the middle of the floating cards, at font scale 1. */
const HERO_HEIGHT = 120

/** Extends below the header and stays fixed while the greeting and the page scroll over it. */
export function HeroBackground() {
  const { colors } = useTheme()
  const { fontScale, height } = useWindowDimensions()
  return (
    <>
      <View style={[styles.layer, { height: height * 0.6, backgroundColor: colors.header }]} />
      <View style={[styles.layer, { bottom: -HERO_HEIGHT * fontScale }]}>
        <TrackArtwork variant="corner" />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
})

import { useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ResumableZoom } from 'react-native-zoom-toolkit'

const MAX_SCALE = 4

type Props = { uri: string; name: string }

/** Fills its parent and zooms on a pinch or a double tap. */
export function ZoomableImage({ uri, name }: Props) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  return (
    // On Android, the content of a Modal is outside the app's gesture handler root.
    <GestureHandlerRootView
      style={styles.viewport}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_SCALE}>
        <Image
          accessible
          role="img"
          aria-label={name}
          source={{ uri }}
          resizeMode="contain"
          // By default, Android decodes a local file at the size of the view, which blurs a zoom.
          resizeMethod="scale"
          style={{ width, height }}
        />
      </ResumableZoom>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
})

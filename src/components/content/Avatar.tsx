import { Image, StyleSheet, View } from 'react-native'
import { getInitials } from '../../formatting'
import { getPersonColor, radii, useTheme } from '../../theme'
import { Text } from '../core/Text'

type Props = {
  /** A household member gets one initial; anyone else's full name gives two. */
  name: string
  /** Omit for a person outside the household, who is drawn in gray. */
  colorIndex?: number
  /** A data URI, shown instead of the initials. */
  photoUri?: string | null
  size?: number
}

export function Avatar({ name, colorIndex, photoUri, size = 44 }: Props) {
  const { colors } = useTheme()
  const backgroundColor = colorIndex === undefined ? colors.separator : getPersonColor(colorIndex)
  const fontSize = Math.max(11, Math.round(size * 0.35))
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        color={colorIndex === undefined ? 'text' : 'onHeader'}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {getInitials(colorIndex === undefined ? name : name.split(' ')[0])}
      </Text>
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
})

import { StyleSheet, View } from 'react-native'
import { getInitials } from '../../formatting'
import { COMPACT_FONT_SCALE_LIMIT, getPersonColor, radii, useTheme } from '../../theme'
import { Text } from '../core/Text'

type Props = {
  /** One word gives one initial; a full name gives two. */
  name: string
  /** Omit for a person outside the household, who is drawn in gray. */
  colorIndex?: number
  size?: number
}

export function Avatar({ name, colorIndex, size = 44 }: Props) {
  const { colors } = useTheme()
  const backgroundColor = colorIndex === undefined ? colors.separator : getPersonColor(colorIndex)
  const fontSize = Math.max(11, Math.round(size * 0.35))
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        color={colorIndex === undefined ? 'text' : 'onHeader'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {getInitials(name)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
})

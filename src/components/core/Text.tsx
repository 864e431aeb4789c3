import { Text as NativeText, type TextProps } from 'react-native'
import {
  fontScaleLimits,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme'

type Props = TextProps & {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}

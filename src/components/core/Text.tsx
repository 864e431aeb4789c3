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

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}>
      {typeof children === 'string' ? preventBreaksInTimes(children) : children}
    </NativeText>
  )
}

/** Puts a no-break space in each time such as "6:30 PM", so that it wraps as one word. */
function preventBreaksInTimes(text: string): string {
  return text.replace(/(\d) ([AP]M)\b/g, '$1\u00a0$2')
}

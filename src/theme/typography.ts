import type { TextStyle } from 'react-native'

export const fonts = {
  heading: 'Montserrat-Bold',
  headingSemiBold: 'Montserrat-SemiBold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
}

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 38, lineHeight: 46 },
  headline: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  label: {
    fontFamily: fonts.heading,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.heading, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodySmallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  buttonSmall: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography

/** Font scale limit for text in a shape that cannot grow: avatars, badges, tabs and day cells. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3

/** As in both platforms' own type scales, large styles grow less than body text. */
export const fontScaleLimits: Partial<Record<TextVariant, number>> = {
  display: COMPACT_FONT_SCALE_LIMIT,
  headline: 1.5,
  title: 1.7,
}

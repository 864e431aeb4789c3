import { darkColors, lightColors, type Colors } from './colors'

export type Theme = { isDark: boolean; colors: Colors }

export const lightTheme: Theme = { isDark: false, colors: lightColors }
export const darkTheme: Theme = { isDark: true, colors: darkColors }

/** Derives the theme of content that is drawn on the header color. */
export function createInverseTheme({ colors }: Theme): Theme {
  return {
    isDark: true,
    colors: {
      ...darkColors,
      background: colors.header,
      header: colors.header,
      text: colors.onHeader,
      textSecondary: colors.onHeaderSecondary,
      primary: colors.onHeader,
    },
  }
}

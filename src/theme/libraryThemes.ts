import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'
import { darkColors, lightColors } from './colors'
import { radii } from './metrics'
import type { Theme } from './themes'
import { fonts } from './typography'

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    roundness: radii.control,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.surface,
      onPrimaryContainer: colors.text,
      secondary: colors.link,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.separator,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.separator,
      error: colors.error,
      errorContainer: colors.errorContainer,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: isDark ? lightColors.link : darkColors.link,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  }
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.header,
      text: colors.text,
      border: colors.separator,
      notification: colors.accent,
    },
  }
}

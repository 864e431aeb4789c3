export { brand, getPersonColor, palette, tones, type ColorName, type Tone } from './colors'
export { useHasLargeText, useIsCompactLayout } from './layoutHooks'
export { createNavigationTheme } from './libraryThemes'
export { MIN_TOUCH_TARGET, radii, shadows, spacing, TAB_BAR_HEIGHT } from './metrics'
export { InverseTheme, LightTheme, ThemeProvider } from './ThemeProvider'
export type { Theme } from './themes'
export {
  COMPACT_FONT_SCALE_LIMIT,
  fonts,
  fontScaleLimits,
  typography,
  type TextVariant,
} from './typography'
export { useReduceMotion } from './useReduceMotion'
export { useStyles, useTheme } from './useTheme'

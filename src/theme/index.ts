export { brand, getPersonColor, palette, tones, type ColorName, type Tone } from './colors'
export { InverseTheme } from './InverseTheme'
export { createNavigationTheme } from './libraryThemes'
export { LightTheme } from './LightTheme'
export { MIN_TOUCH_TARGET, radii, shadows, spacing, TAB_BAR_HEIGHT } from './metrics'
export { ThemeProvider } from './ThemeProvider'
export type { Theme } from './themes'
export {
  COMPACT_FONT_SCALE_LIMIT,
  fonts,
  fontScaleLimits,
  typography,
  type TextVariant,
} from './typography'
export { useHasLargeText } from './useHasLargeText'
export { useIsCompactLayout } from './useIsCompactLayout'
export { useReduceMotion } from './useReduceMotion'
export { useStyles, useTheme } from './useTheme'

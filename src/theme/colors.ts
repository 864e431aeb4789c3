export const brand = {
  ink: '#111315',
  white: '#FFFFFF',
  orange: '#FF6A2B',
}

export const lightColors = {
  background: brand.white,
  surface: '#F0F1F2',
  card: brand.white,
  header: brand.ink,
  headerSurface: '#2B2F33',
  onHeader: brand.white,
  onHeaderSecondary: '#C9CDD2',
  text: brand.ink,
  textSecondary: '#5F666D',
  primary: brand.ink,
  onPrimary: brand.white,
  separator: '#E4E6E8',
  outline: '#C9CDD2',
  accent: brand.orange,
  onAccent: brand.ink,
  link: '#B93C0B',
  neutralContainer: '#EDEEF0',
  available: '#3B9550',
  success: '#1E6B2F',
  successContainer: '#E3F3E6',
  warning: '#7A4B00',
  warningContainer: '#FFF1D6',
  error: '#B3261E',
  errorContainer: '#FDE7E5',
  backdrop: 'rgba(0, 0, 0, 0.6)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ...lightColors,
  background: '#1A1D20',
  surface: '#262A2E',
  card: '#262A2E',
  header: '#0B0C0D',
  text: '#F4F5F6',
  textSecondary: '#A9B0B7',
  primary: '#F4F5F6',
  onPrimary: brand.ink,
  separator: '#2F3438',
  outline: '#4A5157',
  link: '#FF8A57',
  neutralContainer: '#33383D',
  available: '#5DBE74',
  success: '#8FD9A0',
  successContainer: '#17331E',
  warning: '#F5C56B',
  warningContainer: '#3A2C0E',
  error: '#FFB4AB',
  errorContainer: '#4A1C18',
}

/** Hues of people and categories. `fill` carries white text; `tint` is text on a dark surface. */
export const palette = {
  blue: { fill: '#0B6E99', tint: '#7CC7E8' },
  purple: { fill: '#7A3E9D', tint: '#CFA6E8' },
  rust: { fill: '#B93C0B', tint: '#FF9E75' },
  green: { fill: '#2F6B3C', tint: '#8FD9A0' },
  magenta: { fill: '#A32463', tint: '#F59BC6' },
  teal: { fill: '#0F6B68', tint: '#79D4CF' },
  ochre: { fill: '#8A5A00', tint: '#F5C56B' },
  indigo: { fill: '#3B4BA8', tint: '#AAB6F7' },
  slate: { fill: '#3F4E5C', tint: '#B4C3D1' },
}

const personHues = Object.values(palette)

export function getPersonColor(colorIndex: number): string {
  return (personHues[colorIndex % personHues.length] ?? palette.slate).fill
}

/** Foreground and background token pairs for tags, notices and banners. */
export const tones = {
  neutral: { foreground: 'text', background: 'neutralContainer' },
  strong: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof tones

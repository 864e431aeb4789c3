import { brand, darkColors, getPersonColor, palette, tones, type ColorName } from './colors'
import { createInverseTheme, darkTheme, lightTheme } from './themes'

const WCAG_AA_CONTRAST = 4.5

function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(getRelativeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const textColors: ColorName[] = ['text', 'textSecondary', 'link', 'error', 'success', 'warning']
const surfaceColors: ColorName[] = ['background', 'surface', 'card']
const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  ...textColors.flatMap((foreground) =>
    surfaceColors.map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onHeader', background: 'header' },
  { foreground: 'onHeaderSecondary', background: 'headerSurface' },
  { foreground: 'accent', background: 'header' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onPrimary', background: 'error' },
  { foreground: 'textSecondary', background: 'separator' },
]

describe.each([
  { name: 'light', ...lightTheme },
  { name: 'dark', ...darkTheme },
  { name: 'inverse', ...createInverseTheme(lightTheme) },
])('$name theme', ({ colors }) => {
  test.each(colorPairs)(
    '$foreground on $background meets WCAG AA',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        WCAG_AA_CONTRAST,
      )
    },
  )
})

describe.each(Object.entries(palette))('%s hue', (_name, { fill, tint }) => {
  test('fill against white meets WCAG AA', () => {
    expect(getContrastRatio(brand.white, fill)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST)
  })

  test('tint on a dark card meets WCAG AA', () => {
    expect(getContrastRatio(tint, darkColors.card)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST)
  })
})

test('each person in a household of eight has a different color', () => {
  expect(new Set([0, 1, 2, 3, 4, 5, 6, 7].map(getPersonColor)).size).toBe(8)
})

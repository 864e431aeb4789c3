export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 }

export const radii = { control: 4, card: 6, sheet: 20, pill: 999 }

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.14)',
  footer: '0 -6px 8px -4px rgba(0, 0, 0, 0.08)',
}

export const MIN_TOUCH_TARGET = 44

/** Height of the bottom tab bar, excluding the safe-area inset. */
export const TAB_BAR_HEIGHT = 64

import type { Display } from '../catalogue/Phone'

const VARIANTS: Record<string, Partial<Display>> = {
  'light-390': {},
  'dark-390': { colorScheme: 'dark' },
  'dark-320': { colorScheme: 'dark', width: 320 },
  'light-320': { width: 320 },
  'spanish-320': { language: 'es', width: 320 },
  'large-text-390': { fontScale: 2 },
}

const namePattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '')

export const variants = Object.entries(VARIANTS).filter(([name]) => namePattern.test(name))

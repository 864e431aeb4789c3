import { i18n } from '../i18n'

/** "Ages 6–12", "Ages 14+", "Up to age 5" or "All ages". */
export function formatAgeRange(min: number | null, max: number | null): string {
  if (max === null) {
    return min ? i18n.t('ages.minimum', { count: min }) : i18n.t('ages.all')
  }
  if (min === max) {
    return i18n.t('ages.exact', { count: min })
  }
  return min ? i18n.t('ages.range', { min, count: max }) : i18n.t('ages.maximum', { count: max })
}

import { i18n } from '../i18n'

type AgeLimits = Record<'minAge' | 'maxAge' | 'minAgeMonths' | 'maxAgeMonths', number | null>

const MONTHS_PER_YEAR = 12

/** "Ages 6–12", "Ages 14+", "Up to age 5" or "All ages". */
export function formatAgeRange(limits: AgeLimits): string {
  const { minAge, maxAge, minAgeMonths, maxAgeMonths } = limits
  if (maxAgeMonths !== null) {
    const min = minAgeMonths ?? (minAge ?? 0) * MONTHS_PER_YEAR
    return i18n.t(min ? 'ages.monthRange' : 'ages.monthMaximum', { min, count: maxAgeMonths })
  }
  if (!minAgeMonths) return formatYearRange(minAge, maxAge)
  const min = i18n.t('ages.months', { count: minAgeMonths })
  return maxAge === null
    ? i18n.t('ages.monthMinimum', { min })
    : i18n.t('ages.monthsToYears', { min, count: maxAge })
}

function formatYearRange(min: number | null, max: number | null): string {
  if (max === null) {
    return min ? i18n.t('ages.minimum', { count: min }) : i18n.t('ages.all')
  }
  if (min === max) {
    return i18n.t('ages.exact', { count: min })
  }
  return min ? i18n.t('ages.range', { min, count: max }) : i18n.t('ages.maximum', { count: max })
}

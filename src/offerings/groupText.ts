import type { GroupUnit, Program, ProgramGroupSummary } from '../api/generated'
import { formatDateRange, formatPrice, joinDetails } from '../formatting'
import { i18n } from '../i18n'
import { formatWeeklyTimes } from './scheduleText'

const t = i18n.getFixedT(null, 'offerings')

/** "Jun 14 – Jun 18" for a week, and "Saturdays 10:30 AM" for a time. */
export function formatGroupOption(
  unit: GroupUnit,
  { startsAt, endsAt, meetingPatterns }: Pick<Program, 'startsAt' | 'endsAt' | 'meetingPatterns'>,
  timeZone: string,
): string {
  if (unit === 'week') return formatDateRange(startsAt, endsAt, timeZone)
  return formatWeeklyTimes(meetingPatterns)
}

/** "8 weeks · Jun 14 – Aug 6". */
export function formatGroupSchedule(group: ProgramGroupSummary, timeZone: string): string {
  return joinDetails(
    t(`group.${group.unit}.count`, { count: group.programCount }),
    formatDateRange(group.startsAt, group.endsAt, timeZone),
  )
}

/** "$215.00 a week" or "From $64.00". */
export function formatGroupPrice(group: ProgramGroupSummary, currency: string): string {
  const { unit, minPriceCents, maxPriceCents } = group
  const price = formatPrice(minPriceCents, currency)
  if (minPriceCents < maxPriceCents) return t('group.fromPrice', { price })
  return unit === 'week' && minPriceCents > 0 ? t('group.weeklyPrice', { price }) : price
}

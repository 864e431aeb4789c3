import type { DoseResponse } from '../../../api/generated'
import { formatDateTime, formatTime, getCalendarDate, getToday } from '../../../formatting'
import { i18n } from '../../../i18n'

export function formatMedication(name: string, dose: string): string {
  return dose ? `${name}, ${dose}` : name
}

/** Includes the date unless it is today. */
export function formatDoseTime(givenAt: string, timeZone: string): string {
  const isToday = getCalendarDate(givenAt, timeZone) === getToday(timeZone)
  return isToday ? formatTime(givenAt, timeZone) : formatDateTime(givenAt, timeZone)
}

export function describeLastDose(dose: DoseResponse | undefined, timeZone: string): string {
  const t = i18n.getFixedT(null, 'safety')
  if (!dose) return t('doses.noneRecent')
  return t('doses.lastGiven', {
    time: formatDoseTime(dose.givenAt, timeZone),
    name: dose.givenByName,
  })
}

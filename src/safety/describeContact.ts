import type { ContactSummary } from '../api/generated'
import { joinDetails } from '../formatting'
import { i18n } from '../i18n'

export function describeContact({
  relationship,
  isEmergency,
  isPickup,
  phone,
}: ContactSummary): string {
  const t = i18n.getFixedT(null, 'safety')
  const rights = joinDetails(
    relationship,
    isEmergency && t('rights.emergency'),
    isPickup && t('rights.pickup'),
  )
  return `${rights}\n${phone || t('rights.noPhone')}`
}

import { useTranslation } from 'react-i18next'

import { selectSafetySheet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** An allergy text above this length is shown in full only on the Health tab. */
const MAX_ALLERGY_LABEL_LENGTH = 20

/** Returns the labels of a person's health and safety alerts. */
export function usePersonAlerts(sessionId: string, personId: string): string[] {
  const { t } = useTranslation('attendance')
  const sheet = useAppSelector((state) => selectSafetySheet(state, sessionId, personId))
  if (!sheet) return []

  function getHealthLabel([allergy, ...otherAllergies]: string[]) {
    if (!allergy || allergy.length > MAX_ALLERGY_LABEL_LENGTH) return t('alerts.health')
    return otherAllergies.length > 0 ? `${allergy} +${otherAllergies.length}` : allergy
  }

  return [
    sheet.hasPickupAlert && t('alerts.pickup'),
    sheet.hasHealthAlert && getHealthLabel(sheet.allergies),
    sheet.isPhoneMissing && t('alerts.noPhone'),
  ].filter((label) => label !== false)
}

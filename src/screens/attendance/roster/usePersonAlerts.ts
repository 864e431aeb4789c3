import { useTranslation } from 'react-i18next'

import type { IconName } from '../../../components'
import { selectSafetySheet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** An allergy text above this length is shown in full only on the Health tab. */
const MAX_ALLERGY_LABEL_LENGTH = 20

export type PersonAlert = { label: string; icon: IconName; color: 'error' | 'warning' }

export function createUrgentAlert(label: string): PersonAlert {
  return { label, icon: 'alert-circle-outline', color: 'error' }
}

/** Returns a person's health and safety alerts, the most urgent first. */
export function usePersonAlerts(sessionId: string, personId: string): PersonAlert[] {
  const { t } = useTranslation('attendance')
  const sheet = useAppSelector((state) => selectSafetySheet(state, sessionId, personId))
  if (!sheet) return []

  function getHealthLabel([allergy, ...otherAllergies]: string[]) {
    if (!allergy || allergy.length > MAX_ALLERGY_LABEL_LENGTH) return t('alerts.health')
    return otherAllergies.length > 0 ? `${allergy} +${otherAllergies.length}` : allergy
  }

  const phoneAlert: PersonAlert = {
    label: t('alerts.noPhone'),
    icon: 'phone-alert-outline',
    color: 'warning',
  }
  return [
    sheet.hasPickupAlert && createUrgentAlert(t('alerts.pickup')),
    sheet.hasHealthAlert && createUrgentAlert(getHealthLabel(sheet.allergies)),
    sheet.isPhoneMissing && phoneAlert,
  ].filter((alert) => alert !== false)
}

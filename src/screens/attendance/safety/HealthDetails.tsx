import { useTranslation } from 'react-i18next'

import type { MedicationResponse, SafetySheetResponse } from '../../../api/generated'
import { Notice } from '../../../components'
import { tones } from '../../../theme'
import { describeLastDose, formatMedication } from '../doses/doseText'
import { findLastDose, type LoggedDose } from '../doses/useDoses'
import { AlertCard } from './AlertCard'

type Props = {
  sheet: SafetySheetResponse
  doses: LoggedDose[]
  timeZone: string
  onLogDose?: (medication: MedicationResponse) => void
}

export function HealthDetails({ sheet, doses, timeZone, onLogDose }: Props) {
  const { t } = useTranslation('safety')
  if (!sheet.hasHealthAlert)
    return <Notice icon="heart-outline" message={t('sheet.noHealthDetails')} />
  return (
    <>
      {sheet.allergies.map((allergy, index) => (
        <AlertCard
          key={index}
          icon="alert-circle-outline"
          tone={tones.error}
          title={allergy}
          caption={t('sheet.allergy')}
        />
      ))}
      {sheet.medications.map((medication, index) => (
        <AlertCard
          key={index}
          icon="pill"
          tone={tones.warning}
          title={formatMedication(medication.name, medication.dose)}
          caption={describeLastDose(findLastDose(doses, medication.name), timeZone)}
          action={
            onLogDose && {
              label: t('doses.log'),
              'aria-label': t('doses.logNamed', { name: medication.name }),
              onPress: () => onLogDose(medication),
            }
          }
        />
      ))}
      {sheet.conditions !== '' && (
        <AlertCard
          icon="heart-pulse"
          tone={tones.warning}
          title={sheet.conditions}
          caption={t('sheet.conditions')}
        />
      )}
    </>
  )
}

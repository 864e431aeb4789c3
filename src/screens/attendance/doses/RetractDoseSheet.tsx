import { useTranslation } from 'react-i18next'

import type { DoseResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { enqueueDose } from '../../../redux/attendance/doseQueue'
import { useAppDispatch } from '../../../redux/hooks'
import { PromptSheet } from '../PromptSheet'
import { formatMedication } from './doseText'

type Props = { sessionId: string; personName: string; dose: DoseResponse; onClose: () => void }

export function RetractDoseSheet({ sessionId, personName, dose: entry, onClose }: Props) {
  const { id: doseId, personId, medication, dose, givenAt } = entry
  const { t } = useTranslation('safety')
  const dispatch = useAppDispatch()

  async function retractDose(retractionReason: string) {
    const doseInput = { personId, medication, dose, givenAt, retractionReason }
    await dispatch(enqueueDose({ personName, request: { id: sessionId, doseId, doseInput } }))
    onClose()
  }

  return (
    <PromptSheet
      destructive
      title={t('doses.retractTitle')}
      subtitle={formatMedication(medication, dose)}
      fieldLabel={t('doses.reason')}
      fieldHint={t('doses.retractHint')}
      maxLength={requestLimits.DoseInput.retractionReason.maxLength}
      confirmLabel={t('doses.retract')}
      onConfirm={retractDose}
      onClose={onClose}
    />
  )
}

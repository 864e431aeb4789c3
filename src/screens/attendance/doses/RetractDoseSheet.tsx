import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { DoseResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { BottomSheet, Button, TextField, useSheetDiscardGuard } from '../../../components'
import { enqueueDose } from '../../../redux/attendance/doseQueue'
import { useAppDispatch } from '../../../redux/hooks'
import { formatMedication } from './doseText'

type Props = { sessionId: string; personName: string; dose: DoseResponse; onClose: () => void }

export function RetractDoseSheet({ sessionId, personName, dose: entry, onClose }: Props) {
  const { id: doseId, personId, medication, dose, givenAt } = entry
  const { t } = useTranslation('safety')
  const dispatch = useAppDispatch()
  const { control, formState, handleSubmit } = useForm({ defaultValues: { retractionReason: '' } })
  const { isDirty, isSubmitting } = formState
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })

  async function retractDose({ retractionReason }: { retractionReason: string }) {
    const doseInput = { personId, medication, dose, givenAt, retractionReason }
    await dispatch(enqueueDose({ personName, request: { id: sessionId, doseId, doseInput } }))
    onClose()
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('doses.retractTitle')}
      subtitle={formatMedication(medication, dose)}
      onClose={requestClose}
      footer={
        <Button
          variant="destructive"
          label={t('doses.retract')}
          loading={isSubmitting}
          onPress={handleSubmit(retractDose)}
        />
      }>
      <TextField
        required
        control={control}
        name="retractionReason"
        label={t('doses.reason')}
        hint={t('doses.retractHint')}
        maxLength={requestLimits.DoseInput.retractionReason.maxLength}
      />
      {discardSheet}
    </BottomSheet>
  )
}

import { useFieldArray, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { requestLimits } from '../../api/generatedLimits'
import { TextField } from '../forms/TextField'
import { FieldList } from './FieldList'
import {
  BLANK_MEDICATION,
  type HealthFieldsProps,
  type HealthFormContext,
} from './healthFormValues'

export function MedicationFields({ name }: HealthFieldsProps) {
  const { t } = useTranslation('health')
  const { control } = useFormContext<HealthFormContext>()
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.medications` })
  const { medications } = useWatch({ control, name })
  // A blank row is dropped on saving; a dose without a name must not be dropped with it.
  const hasDose = (index: number) => Boolean(medications[index]?.dose.trim())
  return (
    <FieldList
      rows={fields}
      maxCount={requestLimits.HealthRecordUpdate.medications.maxItems}
      addLabel={t('medications.add')}
      getRemoveLabel={(index) => t('medications.remove', { number: index + 1 })}
      onAdd={() => append(BLANK_MEDICATION)}
      onRemove={remove}
      renderRow={(index) => (
        <>
          <TextField
            control={control}
            name={`${name}.medications.${index}.name`}
            label={t('medications.label', { number: index + 1 })}
            required={hasDose(index)}
            autoCorrect={false}
            maxLength={requestLimits.MedicationInput.name.maxLength}
          />
          <TextField
            control={control}
            name={`${name}.medications.${index}.dose`}
            label={t('medications.dose')}
            placeholder={t('medications.dosePlaceholder')}
            maxLength={requestLimits.MedicationInput.dose.maxLength}
          />
        </>
      )}
    />
  )
}

import { useFieldArray, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { requestLimits } from '../../api/generatedLimits'
import { TextField } from '../forms/TextField'
import { FieldList } from './FieldList'
import { BLANK_ALLERGY, type HealthFieldsProps, type HealthFormContext } from './healthFormValues'

const LIMITS = requestLimits.HealthRecordUpdate.allergies

export function AllergyFields({ name }: HealthFieldsProps) {
  const { t } = useTranslation('health')
  const { control } = useFormContext<HealthFormContext>()
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.allergies` })
  return (
    <FieldList
      rows={fields}
      maxCount={LIMITS.maxItems}
      addLabel={t('allergies.add')}
      getRemoveLabel={(index) => t('allergies.remove', { number: index + 1 })}
      onAdd={() => append(BLANK_ALLERGY)}
      onRemove={remove}
      renderRow={(index) => (
        <TextField
          control={control}
          name={`${name}.allergies.${index}.text`}
          label={t('allergies.label', { number: index + 1 })}
          hint={t('allergies.hint')}
          maxLength={LIMITS.maxLength}
        />
      )}
    />
  )
}

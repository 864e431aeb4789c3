import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { requestLimits } from '../../api/generatedLimits'
import { TextField } from '../forms/TextField'
import type { HealthFieldsProps, HealthFormContext } from './healthFormValues'

export function ConditionsField({ name }: HealthFieldsProps) {
  const { t } = useTranslation('health')
  const { control } = useFormContext<HealthFormContext>()
  return (
    <TextField
      multiline
      control={control}
      name={`${name}.conditions`}
      label={t('conditions.label')}
      hint={t('conditions.hint')}
      maxLength={requestLimits.HealthRecordUpdate.conditions.maxLength}
    />
  )
}

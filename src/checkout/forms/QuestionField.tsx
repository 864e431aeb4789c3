import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { FormQuestion } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { ChoiceField, TextField } from '../../components'

export type SignatureValues = {
  /** One value per question, in the form's order. An empty string means unanswered. */
  answers: (string | boolean)[]
  hasAgreed: boolean
  signedName: string
}

type Props = { control: Control<SignatureValues>; question: FormQuestion; index: number }

export function QuestionField({ control, question, index }: Props) {
  const { t } = useTranslation('common')
  const { type, label, isRequired, options } = question
  const fieldProps = {
    control,
    name: `answers.${index}`,
    label: isRequired ? label : t('form.optionalLabel', { label }),
    required: isRequired,
  } as const

  switch (type) {
    case 'text':
      return (
        <TextField
          {...fieldProps}
          multiline
          maxLength={requestLimits.FormResponseInput.answers.maxLength}
        />
      )
    case 'yes_no':
      return (
        <ChoiceField
          {...fieldProps}
          options={[
            { value: true, label: t('yes') },
            { value: false, label: t('no') },
          ]}
        />
      )
    case 'choice':
      return (
        <ChoiceField {...fieldProps} options={options.map((value) => ({ value, label: value }))} />
      )
  }
}

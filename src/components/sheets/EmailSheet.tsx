import { useForm } from 'react-hook-form'

import type { EmailInput } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import type { WriteStatus } from '../feedback/WriteNotice'
import { TextField } from '../forms/TextField'
import { SubmitSheet } from './SubmitSheet'

type Props = {
  title: string
  label: string
  hint: string
  submitLabel: string
  write: WriteStatus
  onSubmit: (values: EmailInput) => Promise<void>
  onClose: () => void
}

export function EmailSheet({ label, hint, ...sheetProps }: Props) {
  const form = useForm<EmailInput>({ defaultValues: { email: '' } })
  return (
    <SubmitSheet form={form} {...sheetProps}>
      <TextField
        required
        control={form.control}
        name="email"
        label={label}
        hint={hint}
        maxLength={requestLimits.EmailInput.email.maxLength}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
      />
    </SubmitSheet>
  )
}

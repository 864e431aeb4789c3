import { useForm } from 'react-hook-form'

import { BottomSheet, Button, Text, TextField, useSheetDiscardGuard } from '../../components'

type Props = {
  title: string
  subtitle?: string
  message?: string
  fieldLabel: string
  fieldHint?: string
  initialText?: string
  maxLength: number
  confirmLabel: string
  destructive?: boolean
  onConfirm: (text: string) => void | Promise<void>
  onClose: () => void
}

/** Prompts for one required text value and passes it to `onConfirm`. */
export function PromptSheet({
  title,
  subtitle,
  message,
  fieldLabel,
  fieldHint,
  initialText = '',
  maxLength,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
}: Props) {
  const { control, formState, handleSubmit } = useForm({ defaultValues: { text: initialText } })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    onClose,
  })
  return (
    <BottomSheet
      visible
      padded
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={formState.isSubmitting}
          onPress={handleSubmit(({ text }) => onConfirm(text.trim()))}
        />
      }>
      {message ? <Text>{message}</Text> : null}
      <TextField
        required
        control={control}
        name="text"
        label={fieldLabel}
        hint={fieldHint}
        maxLength={maxLength}
        formatText={removeUnstorableCharacters}
      />
      {discardSheet}
    </BottomSheet>
  )
}

/** One invalid character makes the server reject the whole batch, which would block the queue. */
function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}]/gu, '')
}

import { useForm } from 'react-hook-form'

import { BottomSheet, Button, Text, TextField, useSheetDiscardGuard } from '../../../components'

type Props = {
  title: string
  message: string
  fieldLabel: string
  initialText?: string
  maxLength: number
  confirmLabel: string
  destructive?: boolean
  onConfirm: (text: string) => void
  onClose: () => void
}

/** Asks for the one required text of a change that is then queued. */
export function PromptSheet({
  title,
  message,
  fieldLabel,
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
    isSubmitting: false,
    onClose,
  })
  return (
    <BottomSheet
      visible
      padded
      title={title}
      onClose={requestClose}
      footer={
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={formState.isSubmitting}
          onPress={handleSubmit(({ text }) => onConfirm(text.trim()))}
        />
      }>
      <Text>{message}</Text>
      <TextField
        required
        control={control}
        name="text"
        label={fieldLabel}
        maxLength={maxLength}
        formatText={removeUnstorableCharacters}
      />
      {discardSheet}
    </BottomSheet>
  )
}

/** The server refuses a whole batch for one invalid text, which would block the queue. */
function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}]/gu, '')
}

import { useState, type ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { applyFieldErrors } from '../../api/errors'
import { Button } from '../core/Button'
import { useOfflineReason } from '../feedback/useOfflineReason'
import { WriteNotice, type WriteStatus } from '../feedback/WriteNotice'
import { FormLock } from '../forms/FormLock'
import { BottomSheet } from './BottomSheet'
import { useSheetDiscardGuard } from './useSheetDiscardGuard'

type Props<Values extends FieldValues> = {
  title: string
  submitLabel: string
  form: UseFormReturn<Values>
  /** The write that `onSubmit` sends. */
  write: WriteStatus
  /** A rejection is shown under its field, or else above the button. */
  onSubmit: (values: Values) => Promise<void>
  onClose: () => void
  children: ReactNode
}

/** A sheet with a short form that sends one write. */
export function SubmitSheet<Values extends FieldValues>(props: Props<Values>) {
  const { title, submitLabel, form, write, onSubmit, onClose, children } = props
  const offlineReason = useOfflineReason()
  const [error, setError] = useState<unknown>()
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty && !write.isChecking,
    isSubmitting: isSubmitting && !write.isChecking,
    onClose,
  })

  async function submitValues(values: Values) {
    setError(undefined)
    try {
      await onSubmit(values)
    } catch (cause) {
      if (!applyFieldErrors(cause, form)) setError(cause)
    }
  }

  return (
    <BottomSheet
      visible
      padded
      title={title}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={{ ...write, error }} />
          <Button
            label={submitLabel}
            loading={isSubmitting || write.isLocked}
            disabledReason={offlineReason}
            onPress={form.handleSubmit(submitValues)}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>{children}</FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

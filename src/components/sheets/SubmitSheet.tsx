import { useState, type ReactNode } from 'react'
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { applyFieldErrors } from '../../api/errors'
import { Button } from '../core/Button'
import { ErrorNotice } from '../feedback/ErrorNotice'
import { useOfflineReason } from '../feedback/useOfflineReason'
import { BottomSheet } from './BottomSheet'
import { useSheetDiscardGuard } from './useSheetDiscardGuard'

type Props<Values extends FieldValues> = {
  title: string
  submitLabel: string
  form: UseFormReturn<Values>
  /** A rejection is shown under its field, or else above the button. */
  onSubmit: (values: Values) => Promise<void>
  onClose: () => void
  children: ReactNode
}

/** A sheet with a short form, for a request that is safe to repeat. */
export function SubmitSheet<Values extends FieldValues>(props: Props<Values>) {
  const { title, submitLabel, form, onSubmit, onClose, children } = props
  const offlineReason = useOfflineReason()
  const [error, setError] = useState<unknown>()
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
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
          <ErrorNotice error={error} />
          <Button
            label={submitLabel}
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={form.handleSubmit(submitValues)}
          />
        </>
      }>
      {children}
      {discardSheet}
    </BottomSheet>
  )
}

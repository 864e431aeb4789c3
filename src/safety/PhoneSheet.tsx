import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors } from '../api/errors'
import { useUpdatePhoneMutation } from '../api/generated'
import {
  BottomSheet,
  Button,
  ErrorNotice,
  PhoneField,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
} from '../components'

type Props = { onClose: () => void }

export function PhoneSheet({ onClose }: Props) {
  const { t } = useTranslation(['safety', 'common'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [updatePhone] = useUpdatePhoneMutation()
  const [error, setError] = useState<unknown>()
  const form = useForm({ defaultValues: { phone: '' } })
  const { isDirty, isSubmitting } = form.formState
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })

  async function savePhone(phoneUpdate: { phone: string }) {
    setError(undefined)
    try {
      await updatePhone({ phoneUpdate }).unwrap()
      onClose()
      showSnackbar(t('phone.saved'))
    } catch (saveError) {
      if (!applyFieldErrors(saveError, form)) setError(saveError)
    }
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('phone.title')}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:save')}
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={form.handleSubmit(savePhone)}
          />
        </>
      }>
      <PhoneField
        required
        control={form.control}
        name="phone"
        label={t('phone.label')}
        hint={t('phone.hint')}
      />
      {discardSheet}
    </BottomSheet>
  )
}

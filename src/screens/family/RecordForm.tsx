import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { FormProvider, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { applyFieldErrors, isResponseError } from '../../api/errors'
import {
  Button,
  FormLock,
  RemoteChangesNotice,
  ScreenFooter,
  ScrollContent,
  useDiscardGuard,
  useOfflineReason,
  useSnackbar,
  WriteNotice,
  type EditForm,
  type WriteStatus,
} from '../../components'
import { RemoveButton, type Removal } from './RemoveButton'

type Props<Stored, Values extends FieldValues> = {
  editForm: EditForm<Stored, Values>
  /** The status of the write that `onSave` sends. */
  write: WriteStatus
  onSave: (values: Values, baseRecord: Stored) => Promise<unknown>
  removal?: Removal | Removal[]
  /** Replaces going back after a removal. */
  navigateAfterRemoval?: () => void
  children: ReactNode
}

/** The body of an edit screen: saves and goes back, or keeps the values and shows the error. */
export function RecordForm<Stored, Values extends FieldValues>(props: Props<Stored, Values>) {
  const { editForm, write, onSave, removal = [], navigateAfterRemoval, children } = props
  const removals = [removal].flat()
  const { form, remoteChanges, saveEdit } = editForm
  const { t } = useTranslation(['family', 'common'])
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { isDirty, isSubmitting } = form.formState
  const isLocked = write.isLocked || removals.some((item) => item.write.isLocked)
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty && !isLocked)
  const [isSaving, setIsSaving] = useState(false)
  const [error, setError] = useState<unknown>()

  function closeScreen(message: string, navigate = navigation.goBack) {
    showSnackbar(message)
    // The member can leave while the request is in flight.
    if (navigation.isFocused()) {
      disableGuard()
      navigate()
    }
  }

  async function saveRecord() {
    setError(undefined)
    setIsSaving(true)
    try {
      if (await saveEdit(onSave)) closeScreen(t('saved'))
    } catch (saveError) {
      if (!applyFieldErrors(saveError, form)) {
        setError(saveError)
      }
    } finally {
      setIsSaving(false)
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollContent padded>
        <RemoteChangesNotice changes={remoteChanges} />
        <FormLock isLocked={isSaving || isLocked}>{children}</FormLock>
        <View>
          {removals.map((item, index) => (
            <RemoveButton
              key={index}
              {...item}
              onRemoved={() => closeScreen(t('removed'), navigateAfterRemoval)}
            />
          ))}
        </View>
      </ScrollContent>
      <ScreenFooter>
        <WriteNotice write={{ ...write, error }} />
        <Button
          label={error && !isResponseError(error) ? t('common:retry') : t('common:save')}
          loading={isSubmitting || isLocked}
          disabledReason={offlineReason}
          onPress={form.handleSubmit(saveRecord)}
        />
      </ScreenFooter>
      {discardSheet}
    </FormProvider>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../theme'
import { combineWrites } from '../../writes/combineWrites'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import { Avatar } from '../content/Avatar'
import { Button } from '../core/Button'
import { Text } from '../core/Text'
import { Notice } from '../feedback/Notice'
import { useSnackbar } from '../feedback/SnackbarProvider'
import { useOfflineReason } from '../feedback/useOfflineReason'
import { WriteNotice } from '../feedback/WriteNotice'
import { BottomSheet } from '../sheets/BottomSheet'
import { useAttachmentPicker } from './useAttachmentPicker'
import { useAttachmentUpload } from './useAttachmentUpload'
import { useDeletePickedFiles } from './useDeletePickedFiles'

export type PhotoOwner = {
  id: string
  firstName: string
  colorIndex?: number
  photoUri: string | null
}

type PhotoSource = 'camera' | 'library'
type PhotoAction = PhotoSource | 'remove'
type Props = { person: PhotoOwner; onClose: () => void }

export function PersonPhotoSheet({ person, onClose }: Props) {
  const { t } = useTranslation(['account', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { pickFile, pickerError } = useAttachmentPicker(true)
  const { uploadAttachments } = useAttachmentUpload()
  const deletePickedFiles = useDeletePickedFiles()
  const [updatePhoto, update] = useAwaitedWrite('updatePersonPhoto', person.id)
  const [deletePhoto, deletion] = useAwaitedWrite('deletePersonPhoto', person.id)
  const write = combineWrites(update, deletion)
  const subject = t('requests:subjects.photo', { name: person.firstName })
  const [pendingAction, setPendingAction] = useState<PhotoAction>()
  const [error, setError] = useState<unknown>()

  async function runAction(action: PhotoAction, sendRequests: () => Promise<unknown>) {
    setError(undefined)
    setPendingAction(action)
    try {
      await sendRequests()
      onClose()
      showSnackbar(t(action === 'remove' ? 'photo.removed' : 'photo.saved'))
    } catch (cause) {
      setError(cause)
      setPendingAction(undefined)
    }
  }

  async function replacePhoto(source: PhotoSource) {
    const file = await pickFile(source)
    if (!file) return
    await runAction(source, async () => {
      const [fileUrl] = await uploadAttachments([file])
      await updatePhoto({ personId: person.id, photoInput: { fileUrl } }, subject)
    })
    deletePickedFiles([file])
  }

  function getButtonProps(action: PhotoAction) {
    const isOtherPending =
      (pendingAction !== undefined || write.isLocked) && pendingAction !== action
    return {
      label: t(`photo.${action}`),
      loading: pendingAction === action,
      disabled: isOtherPending || Boolean(offlineReason),
    }
  }

  return (
    <BottomSheet visible padded title={t('photo.title')} onClose={onClose}>
      <View style={styles.preview}>
        <Avatar
          name={person.firstName}
          colorIndex={person.colorIndex}
          photoUri={person.photoUri}
          size={104}
        />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('photo.description', { name: person.firstName })}
        </Text>
      </View>
      {offlineReason ? <Notice tone="warning" message={offlineReason} /> : null}
      {pickerError ? (
        <Notice tone="error" message={pickerError} />
      ) : (
        <WriteNotice write={{ ...write, error }} />
      )}
      <View style={styles.buttons}>
        <Button {...getButtonProps('camera')} onPress={() => replacePhoto('camera')} />
        <Button
          {...getButtonProps('library')}
          variant="outline"
          onPress={() => replacePhoto('library')}
        />
        {person.photoUri ? (
          <Button
            {...getButtonProps('remove')}
            variant="link"
            onPress={() => runAction('remove', () => deletePhoto({ personId: person.id }, subject))}
          />
        ) : null}
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.sm },
})

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { requestLimits } from '../../api/generatedLimits'
import type { PickedFile, PickResult } from '../../platform/PlatformServices'
import { usePlatformServices } from '../../platform/PlatformServicesContext'

export type AttachmentSource = 'camera' | 'library' | 'files'

const MAX_FILE_BYTES = requestLimits.Body_uploadFile.file.maxLength
export const MAX_FILE_MEGABYTES = MAX_FILE_BYTES / 1024 / 1024

export function useAttachmentPicker(imagesOnly: boolean) {
  const { t } = useTranslation('attachments')
  const { imagePicker, documentPicker, fileViewer } = usePlatformServices()
  const [pickerError, setPickerError] = useState<string>()

  function openPicker(source: AttachmentSource): Promise<PickResult> {
    switch (source) {
      case 'camera':
        return imagePicker.takePhoto()
      case 'library':
        return imagePicker.pickPhoto()
      case 'files':
        return imagesOnly ? documentPicker.pickImageFile() : documentPicker.pickDocument()
    }
  }

  /** Returns null when nothing usable was picked; `pickerError` then holds the reason, if any. */
  async function pickFile(source: AttachmentSource): Promise<PickedFile | null> {
    setPickerError(undefined)
    const firstResult = await openPicker(source)
    const isDenied = firstResult.status === 'denied'
    const result = isDenied ? await openPicker('files') : firstResult

    if (result.status === 'cancelled') {
      setPickerError(isDenied ? t('errors.denied') : undefined)
      return null
    }
    if (result.status !== 'picked') {
      setPickerError(t('errors.unreadable'))
      return null
    }
    if ((result.file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      fileViewer.deleteFile(result.file)
      setPickerError(t('errors.tooLarge', { megabytes: MAX_FILE_MEGABYTES }))
      return null
    }
    return result.file
  }

  return { pickFile, pickerError }
}

import { useCallback } from 'react'

import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { isStoredFile, type Attachment } from './Attachment'

/** Picked files can hold health data, so a form deletes its copies once it no longer needs them. */
export function useDeletePickedFiles() {
  const { fileViewer } = usePlatformServices()
  return useCallback(
    (attachments: readonly Attachment[]) => {
      for (const attachment of attachments) {
        if (!isStoredFile(attachment)) fileViewer.deleteFile(attachment)
      }
    },
    [fileViewer],
  )
}

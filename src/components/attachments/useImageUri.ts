import { useEffect, useState } from 'react'

import { useApiClient } from '../../api/ApiClientContext'
import { downloadDataUri } from '../../api/downloadDataUri'
import { isStoredFile, type Attachment } from './Attachment'

type ImageState = { uri?: string; error?: unknown }

/**
 * Returns a URI that `Image` can display. A stored file is downloaded through the API client,
 * which refreshes the access token and keeps the file out of the image cache on disk.
 */
export function useImageUri(attachment: Attachment): ImageState & { retry(): void } {
  const apiClient = useApiClient()
  const url = isStoredFile(attachment) ? attachment.url : null
  const [download, setDownload] = useState<ImageState>({})
  const [attemptIndex, setAttemptIndex] = useState(0)

  useEffect(() => {
    if (url === null) {
      return
    }
    let isCurrent = true
    downloadDataUri(apiClient, url).then(
      (uri) => isCurrent && setDownload({ uri }),
      (error: unknown) => isCurrent && setDownload({ error }),
    )
    return () => {
      isCurrent = false
      setDownload({})
    }
  }, [apiClient, attemptIndex, url])

  const retry = () => setAttemptIndex((index) => index + 1)
  return isStoredFile(attachment) ? { ...download, retry } : { uri: attachment.uri, retry }
}

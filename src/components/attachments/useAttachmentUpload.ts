import { useEffect, useRef, useState } from 'react'

import { useApiClient } from '../../api/ApiClientContext'
import { isResponseError, type ResponseError } from '../../api/errors'
import type { UploadResponse } from '../../api/generated'
import { i18n } from '../../i18n'
import type { PickedFile } from '../../platform/PlatformServices'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { isPdf, isStoredFile, type Attachment } from './Attachment'

// 10 MB take longer than the default timeout on a slow connection.
const UPLOAD_TIMEOUT_MS = 180_000

/** The fraction sent, from 0 to 1, by attachment key. */
export type UploadProgress = Record<string, number | undefined>

/** Uploads a form's attachments. A retry sends only the files that have not been uploaded yet. */
export function useAttachmentUpload() {
  const apiClient = useApiClient()
  const { createUploadBody } = usePlatformServices()
  const [progress, setProgress] = useState<UploadProgress>({})
  const uploadedUrlsRef = useRef<Record<string, string>>({})
  const abortControllerRef = useRef<AbortController>(null)

  useEffect(() => {
    const abortController = new AbortController()
    abortControllerRef.current = abortController
    return () => abortController.abort()
  }, [])

  async function uploadFile(file: PickedFile): Promise<string> {
    const setFileProgress = (fraction: number | undefined) =>
      setProgress((current) => ({ ...current, [file.uri]: fraction }))

    setFileProgress(0)
    try {
      const { url } = await apiClient.sendRequest<UploadResponse>({
        method: 'POST',
        url: '/uploads',
        data: await createUploadBody(file),
        // Without this header, axios sends a URL-encoded content type that Android rejects.
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress: (event) => setFileProgress(event.progress ?? 0),
        signal: abortControllerRef.current?.signal,
        timeout: UPLOAD_TIMEOUT_MS,
      })
      return url
    } catch (error) {
      throw isResponseError(error) ? { ...error, message: describeRejection(file, error) } : error
    } finally {
      setFileProgress(undefined)
    }
  }

  /** Returns the URL of each attachment for the record's request, or throws an `ApiError`. */
  async function uploadAttachments(attachments: readonly Attachment[]): Promise<string[]> {
    const urls: string[] = []
    for (const attachment of attachments) {
      if (isStoredFile(attachment)) {
        urls.push(attachment.url)
      } else {
        uploadedUrlsRef.current[attachment.uri] ??= await uploadFile(attachment)
        urls.push(uploadedUrlsRef.current[attachment.uri])
      }
    }
    return urls
  }

  return { uploadAttachments, progress }
}

/** The server knows neither the file's name nor which type it was picked as. */
function describeRejection(file: PickedFile, { code, message }: ResponseError): string {
  const t = i18n.getFixedT(null, 'attachments')
  const { name } = file
  if (code !== 'unsupported_file_type' && code !== 'damaged_image') return `${name}: ${message}`
  return t(isPdf(file) ? 'errors.damagedPdf' : 'errors.damagedPhoto', { name })
}

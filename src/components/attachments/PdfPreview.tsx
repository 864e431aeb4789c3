import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useApiClient } from '../../api/ApiClientContext'
import { getErrorMessage } from '../../api/errors'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { Icon } from '../core/Icon'
import { useSnackbar } from '../feedback/SnackbarProvider'
import { isStoredFile } from './Attachment'
import { PreviewButton, type PreviewProps } from './PreviewButton'

/** A thumbnail that opens the PDF in the system viewer. */
export function PdfPreview({ attachment, ...buttonProps }: PreviewProps) {
  const { t } = useTranslation('attachments')
  const apiClient = useApiClient()
  const { fileViewer } = usePlatformServices()
  const showSnackbar = useSnackbar()
  const [isLoading, setIsLoading] = useState(false)

  async function loadContent(): Promise<Blob> {
    return isStoredFile(attachment)
      ? apiClient.sendRequest<Blob>({ url: attachment.url, responseType: 'blob' })
      : (await fetch(attachment.uri)).blob()
  }

  async function openPdf() {
    setIsLoading(true)
    try {
      const isOpen = await fileViewer.openPdf({
        name: buttonProps.name,
        content: await loadContent(),
      })
      if (!isOpen) {
        showSnackbar(t('errors.noViewer'))
      }
    } catch (error) {
      showSnackbar(getErrorMessage(error))
    } finally {
      setIsLoading(false)
    }
  }

  return (
    <PreviewButton {...buttonProps} isLoading={isLoading} onPress={openPdf}>
      <Icon name="file-pdf-box" size={32} />
    </PreviewButton>
  )
}

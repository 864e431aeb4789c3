import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useApiClient } from '../../api/ApiClientContext'
import { getErrorMessage } from '../../api/errors'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { combineWrites } from '../../writes/combineWrites'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import type { PdfDocument } from './PdfDocument'

export type DocumentAction = 'open' | 'share' | 'mail'

type Outcome = { tone: 'success' | 'error'; message: string } | null

export function useDocumentActions({ title, path, fileName, mailArgs }: PdfDocument) {
  const { t } = useTranslation(['documents', 'attachments', 'requests'])
  const apiClient = useApiClient()
  const { fileViewer } = usePlatformServices()
  const [mailReceipt, receiptWrite] = useAwaitedWrite('mailReceipt', path)
  const [mailStatement, statementWrite] = useAwaitedWrite('mailStatement', path)
  const write = combineWrites(receiptWrite, statementWrite)
  const [runningAction, setRunningAction] = useState<DocumentAction | null>(null)
  const [outcome, setOutcome] = useState<Outcome>(null)

  async function downloadFile() {
    const content = await apiClient.sendRequest<Blob>({ url: path, responseType: 'blob' })
    return { name: fileName, content }
  }

  const handlers: Record<DocumentAction, () => Promise<Outcome>> = {
    async open() {
      const isOpen = await fileViewer.openPdf(await downloadFile())
      return isOpen ? null : { tone: 'error', message: t('attachments:errors.noViewer') }
    },
    async share() {
      const isShared = await fileViewer.sharePdf(await downloadFile())
      return isShared ? null : { tone: 'error', message: t('shareFailed') }
    },
    async mail() {
      const subject = t('requests:subjects.documentMail', { title })
      const { email } = await ('year' in mailArgs
        ? mailStatement(mailArgs, subject)
        : mailReceipt(mailArgs, subject))
      return { tone: 'success', message: t('mailed', { email }) }
    },
  }

  async function runAction(action: DocumentAction) {
    setRunningAction(action)
    setOutcome(null)
    try {
      setOutcome(await handlers[action]())
    } catch (error) {
      setOutcome({ tone: 'error', message: getErrorMessage(error) })
    } finally {
      setRunningAction(null)
    }
  }

  return { runAction, runningAction: write.isLocked ? 'mail' : runningAction, outcome, write }
}

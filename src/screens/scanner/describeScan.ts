import type { TFunction } from 'i18next'

import { getErrorMessage } from '../../api/errors'
import type { ScanResponse } from '../../api/generated'
import { formatDateTime, formatTime, formatTimeAgo, joinDetails } from '../../formatting'
import type { Scan } from './useTicketScan'

type Translate = TFunction<'scanner'>

/** Returns the sentence that explains a result to the person at the entrance. */
export function describeScan(scan: Scan, t: Translate): string {
  switch (scan.status) {
    case 'pending':
      return t(scan.isChecking ? 'details.checking' : 'details.pending')
    case 'failed':
      return getErrorMessage(scan.error)
    case 'answered':
      return describeResponse(scan.response, t)
  }
}

function describeResponse({ outcome, ticket, previousScan }: ScanResponse, t: Translate): string {
  if (!ticket) return t('details.unknownCode')
  if (previousScan) {
    const { scannedAt, scannedByName } = previousScan
    const summary = t('details.alreadyScanned', { age: formatTimeAgo(scannedAt) })
    return `${summary}\n${joinDetails(formatTime(scannedAt, ticket.timezone), scannedByName)}`
  }
  if (outcome === 'wrong_event') {
    const time = formatDateTime(ticket.eventStartsAt, ticket.timezone)
    return t('details.wrongEvent', { title: ticket.eventTitle, branch: ticket.branchName, time })
  }
  return outcome === 'cancelled' ? t('details.cancelled') : ticket.eventTitle
}

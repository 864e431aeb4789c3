import type { TFunction } from 'i18next'

import { getErrorMessage } from '../../api/errors'
import type { CheckInResponse, ScanResponse } from '../../api/generated'
import { getScanResult, type ScanResult } from '../../api/scanResults'
import {
  formatDateTime,
  formatList,
  formatTime,
  formatTimeAgo,
  joinDetails,
} from '../../formatting'
import type { Scan } from './useTicketScan'

type Translate = TFunction<'scanner'>

export type DisplayedResult = ScanResult | 'unknown_card' | 'pending' | 'failed'

export function getDisplayedResult(scan: Scan): DisplayedResult {
  if (scan.status !== 'answered') return scan.status
  const result = getScanResult(scan.response)
  if (scan.isCardsOnly) return result === 'unknown_code' ? 'unknown_card' : result
  // At an event, a member card must not look like an admitted ticket.
  return result === 'checked_in' ? 'checked_in_with_alert' : result
}

/** Returns the sentence that explains a result to the person at the entrance. */
export function describeScan(scan: Scan, t: Translate): string {
  switch (scan.status) {
    case 'pending':
      return t(scan.isChecking ? 'details.checking' : 'details.pending')
    case 'failed':
      return getErrorMessage(scan.error)
    case 'answered':
      if (scan.response.checkIn) {
        const details = describeCheckIn(scan.response.checkIn, t)
        return scan.isCardsOnly ? details : `${details}\n${t('cards.notTicket')}`
      }
      return scan.isCardsOnly ? t('cards.unknown') : describeResponse(scan.response, t)
  }
}

function describeCheckIn(checkIn: CheckInResponse, t: Translate): string {
  const { denial, hasOverdueBalance, membershipType, timezone, unsignedFormTitles, visitedAt } =
    checkIn
  const problems = [
    denial && t(`cards.denials.${denial}`),
    hasOverdueBalance && t('cards.overdue'),
    unsignedFormTitles.length > 0 &&
      t('cards.unsigned', { titles: formatList(unsignedFormTitles) }),
  ].filter(Boolean)
  return problems.length > 0
    ? [...problems, t('cards.seeDesk')].join(' ')
    : joinDetails(membershipType, visitedAt && formatTime(visitedAt, timezone))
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

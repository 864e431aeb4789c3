import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Vibration } from 'react-native'

import type { ScanResponse } from '../../api/generated'
import { getScanResult } from '../../api/scanResults'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

/** Clears an admitted result before the next guest's scan. A rejected result has no timeout. */
export const ADMITTED_DISPLAY_MS = 2500

const ADMITTED_VIBRATION_MS = 60
const REJECTED_VIBRATION_PATTERN_MS = [0, 250, 100, 250]

export type Scan =
  | { status: 'pending'; isChecking: boolean }
  | { status: 'answered'; response: ScanResponse; isCardsOnly: boolean }
  | { status: 'failed'; error: unknown }

/** Sends one code at a time and holds its state. Without `eventId`, only member cards are valid. */
export function useTicketScan(eventId?: string) {
  const { t } = useTranslation('requests')
  const [lastCode, setLastCode] = useState<string>()
  const [response, setResponse] = useState<ScanResponse>()
  const admittedResult = eventId ? 'admitted' : 'checked_in'
  const write = useIdempotentWrite(eventId ? 'scanTicket' : 'scanMemberCard', {
    scope: eventId,
    onSuccess(result) {
      setResponse(result)
      const isAdmitted = getScanResult(result) === admittedResult
      Vibration.vibrate(isAdmitted ? ADMITTED_VIBRATION_MS : REJECTED_VIBRATION_PATTERN_MS)
    },
  })

  useEffect(() => {
    if (!response || getScanResult(response) !== admittedResult) return
    const timer = setTimeout(() => setResponse(undefined), ADMITTED_DISPLAY_MS)
    return () => clearTimeout(timer)
  }, [admittedResult, response])

  function getScan(): Scan | null {
    if (write.isLocked) return { status: 'pending', isChecking: write.isChecking }
    if (write.error) return { status: 'failed', error: write.error }
    return response ? { status: 'answered', response, isCardsOnly: !eventId } : null
  }

  function clearScan() {
    setResponse(undefined)
    write.clearError()
  }

  async function scanCode(code: string) {
    if (write.isLocked) return
    clearScan()
    setLastCode(code)
    const args = { id: eventId, scanInput: { code } }
    await write.send(args, t(eventId ? 'subjects.scan' : 'subjects.cardScan'))
  }

  return {
    scan: getScan(),
    scanCode,
    /** Undefined when the code was scanned before the screen was last opened. */
    retryScan: lastCode === undefined ? undefined : () => scanCode(lastCode),
    clearScan,
  }
}

import { useState } from 'react'
import { Vibration } from 'react-native'

import { useScanTicketMutation, type ScanResponse } from '../../api/generated'
import { useIdempotencyKey } from '../../api/useIdempotencyKey'

const ADMITTED_VIBRATION_MS = 60
const REFUSED_VIBRATION_PATTERN_MS = [0, 250, 100, 250]

export type Scan = { code: string } & (
  | { status: 'pending' }
  | { status: 'answered'; response: ScanResponse }
  | { status: 'failed'; error: unknown }
)

/** Sends ticket codes to the server and holds the state of the latest one. */
export function useTicketScan(eventId: string) {
  const withIdempotencyKey = useIdempotencyKey()
  const [scanTicket] = useScanTicketMutation()
  const [scan, setScan] = useState<Scan | null>(null)

  async function scanCode(code: string) {
    const sendScan = (key: string) =>
      scanTicket({ id: eventId, 'Idempotency-Key': key, scanInput: { code } }).unwrap()
    setScan({ code, status: 'pending' })
    try {
      // A code keeps its key until it is answered, so its retry is not reported as a reuse.
      const response = await withIdempotencyKey(sendScan, code)
      setScan({ code, status: 'answered', response })
      const isAdmitted = response.outcome === 'admitted'
      Vibration.vibrate(isAdmitted ? ADMITTED_VIBRATION_MS : REFUSED_VIBRATION_PATTERN_MS)
    } catch (error) {
      setScan({ code, status: 'failed', error })
    }
  }

  return { scan, scanCode, clearScan: () => setScan(null) }
}

import { useEffect } from 'react'

import {
  useLogDoseMutation,
  useSubmitRosterMutation,
  useSyncMarksMutation,
} from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import { selectUnsyncedCount } from '../../../redux/attendance/selectors'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppSelector } from '../../../redux/hooks'

const RETRY_STEP_MS = 2_000
const MAX_RETRY_DELAY_MS = 60_000

/** Sends the queues while the app is online, one request at a time: marks, doses, submissions. */
export function useAttendanceSync(): void {
  const [syncMarks, marksRequest] = useSyncMarksMutation()
  const [submitRoster, submissionRequest] = useSubmitRosterMutation()
  const [logDose, doseRequest] = useLogDoseMutation()
  const doseQueue = useAppSelector((state) => state.encrypted.doseQueue)
  const queue = useAppSelector((state) => state.encrypted.attendanceQueue)
  const hasChanges = useAppSelector(selectUnsyncedCount) > 0
  const hasAccess = useMe().features.includes('attendance')
  const isOnline = useIsOnline()
  const isSending = marksRequest.isLoading || doseRequest.isLoading || submissionRequest.isLoading
  const shouldSend = hasChanges && hasAccess && isOnline && !isSending

  useEffect(() => {
    if (!shouldSend) return

    function sendNextRequest() {
      if (queue.marks.length > 0) {
        const batch = queue.marks.slice(0, requestLimits.MarkBatch.marks.maxItems)
        syncMarks({ markBatch: { marks: batch.map(({ input }) => input) } })
      } else if (doseQueue.doses.length > 0) {
        logDose(doseQueue.doses[0].request)
      } else {
        const [{ sessionId, submittedAt }] = queue.submissions
        submitRoster({ id: sessionId, submissionInput: { submittedAt } })
      }
    }

    const failureCount = queue.failureCount + doseQueue.failureCount
    const delayMs = Math.min(failureCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS)
    const timer = setTimeout(sendNextRequest, delayMs)
    return () => clearTimeout(timer)
  }, [doseQueue, logDose, queue, shouldSend, submitRoster, syncMarks])
}

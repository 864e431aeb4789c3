import { useEffect } from 'react'

import { useSubmitRosterMutation, useSyncMarksMutation } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import { selectUnsyncedCount } from '../../../redux/attendance/selectors'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppSelector } from '../../../redux/hooks'

const RETRY_STEP_MS = 2_000
const MAX_RETRY_DELAY_MS = 60_000

/** Sends the queue whenever the app is online: one request at a time, marks before submissions. */
export function useAttendanceSync(): void {
  const [syncMarks, marksRequest] = useSyncMarksMutation()
  const [submitRoster, submissionRequest] = useSubmitRosterMutation()
  const queue = useAppSelector((state) => state.encrypted.attendanceQueue)
  const hasChanges = useAppSelector(selectUnsyncedCount) > 0
  const hasAccess = useMe().features.includes('attendance')
  const isOnline = useIsOnline()
  const isSending = marksRequest.isLoading || submissionRequest.isLoading
  const shouldSend = hasChanges && hasAccess && isOnline && !isSending

  useEffect(() => {
    if (!shouldSend) return

    function sendNextRequest() {
      if (queue.marks.length > 0) {
        const batch = queue.marks.slice(0, requestLimits.MarkBatch.marks.maxItems)
        syncMarks({ markBatch: { marks: batch.map(({ input }) => input) } })
      } else {
        const [{ sessionId, submittedAt }] = queue.submissions
        submitRoster({ id: sessionId, submissionInput: { submittedAt } })
      }
    }

    const delayMs = Math.min(queue.failureCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS)
    const timer = setTimeout(sendNextRequest, delayMs)
    return () => clearTimeout(timer)
  }, [queue, shouldSend, submitRoster, syncMarks])
}

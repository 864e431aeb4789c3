import { skipToken } from '@reduxjs/toolkit/query'

import { useLookUpOutcomeQuery } from '../api/generated'
import { useAppSelector } from '../redux/hooks'
import type { PendingWrite } from './pendingWrites'
import type { Progress } from './writeProgress'

const POLLING_INTERVAL_MS = 3000

/** Shorter than the server's KEY_RETENTION, after which an applied write reads as not applied. */
export const MAX_PENDING_WRITE_AGE_MS = 60 * 24 * 60 * 60 * 1000

const CHECKING: Progress = { status: 'checking' }
const EXPIRED: Progress = { status: 'failed', error: { kind: 'outcomeExpired' } }

/** Returns the progress of `write`, and looks up its key for as long as the outcome is unknown. */
export function useWriteProgress(write: PendingWrite | undefined): Progress | undefined {
  const progress = useAppSelector(
    (state) => write && (state.writeProgress.byKey[write.key] ?? getRestoredProgress(write)),
  )
  useLookUpOutcomeQuery(write && progress?.status === 'checking' ? { key: write.key } : skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  })
  return progress
}

function getRestoredProgress({ sentAt }: PendingWrite): Progress {
  return Date.now() - sentAt > MAX_PENDING_WRITE_AGE_MS ? EXPIRED : CHECKING
}

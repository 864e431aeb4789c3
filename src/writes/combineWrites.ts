import type { WriteStatus } from '../components'

/** The status of a form that can send any of `writes`, one at a time. */
export function combineWrites(...writes: WriteStatus[]): WriteStatus {
  const pendingWrite = writes.find(({ isLocked }) => isLocked)
  return {
    isLocked: pendingWrite !== undefined,
    isChecking: pendingWrite?.isChecking ?? false,
    subject: pendingWrite?.subject,
    error: writes.find(({ error }) => error)?.error,
    clearError: () => writes.forEach((write) => write.clearError()),
  }
}

import { useBusyNotice } from './useBusyNotice'

/** Runs the hooks that last as long as a session. They may use `useMe` and `useOpenTarget`. */
export function SessionEffects() {
  useBusyNotice()
  return null
}

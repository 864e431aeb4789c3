import { useEffect } from 'react'
import { AppState } from 'react-native'

import { expiryChecked } from '../../../redux/attendance/safetySheets'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'

// Polled, because a single `setTimeout` would miss clock changes and time spent suspended.
const CHECK_INTERVAL_MS = 1_000

/** Erases expired safety sheets. It needs no connection, role or session. */
export function useSafetySheetExpiry(): void {
  const dispatch = useAppDispatch()
  const nextExpiry = useAppSelector((state) =>
    Math.min(...state.encrypted.safetySheets.map(({ expiresAt }) => Date.parse(expiresAt))),
  )

  useEffect(() => {
    if (nextExpiry === Infinity) return

    function eraseExpiredSheets() {
      const now = Date.now()
      if (now >= nextExpiry) dispatch(expiryChecked(now))
    }

    eraseExpiredSheets()
    const interval = setInterval(eraseExpiredSheets, CHECK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', eraseExpiredSheets)
    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  }, [dispatch, nextExpiry])
}

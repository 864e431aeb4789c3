import { useEffect } from 'react'

import { useApiClient } from '../../api/ApiClientContext'
import { addTagTypes, api, type LiveMessage } from '../../api/generated'
import { checkoutApi } from '../../checkout/checkoutApi'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { refreshStoredRoster } from '../../redux/attendance/actions'
import { refreshSafetySheets } from '../../redux/attendance/safetySheets'
import { useForegroundCount, useIsOnline } from '../../redux/connectivity'
import { tagsDeferred, useDeferredInvalidation } from '../../redux/deferredTags'
import { useAppDispatch } from '../../redux/hooks'
import type { CacheTag } from '../../redux/offline/parts'
import { waitForProfileSync } from '../../redux/offline/sync'
import type { AppThunk } from '../../redux/store'
import { selectHasRecentWrite } from '../../writes/writeProgress'
import { openLiveConnection } from './liveConnection'

const BOOKING_TAGS: CacheTag[] = ['notifications', 'registrations', 'catalog', 'billing', 'days']

/** By the first segment of a notification's target. Any other target invalidates every tag. */
const TAGS_BY_TARGET: Partial<Record<string, CacheTag[]>> = {
  closures: [...BOOKING_TAGS, 'updates', 'sessions'],
  invoices: BOOKING_TAGS,
  notifications: ['notifications'],
  registrations: BOOKING_TAGS,
  updates: ['notifications', 'updates'],
}

/** Receives notifications while the device is online, and refreshes the data that they concern. */
export function useLiveNotifications(): void {
  const apiClient = useApiClient()
  const dispatch = useAppDispatch()
  const { apiUrl } = usePlatformServices()
  const isOnline = useIsOnline()
  // The system can drop a suspended app's socket without a close event, so each return reconnects.
  const foregroundCount = useForegroundCount()
  useDeferredInvalidation()

  useEffect(() => {
    if (!isOnline) return
    let isCurrent = true
    let closeConnection: (() => void) | undefined
    // That sync renews an expired access token, which the socket would otherwise send.
    dispatch(waitForProfileSync()).then(() => {
      if (!isCurrent) return
      closeConnection = openLiveConnection({
        apiUrl,
        getAccessToken: () => apiClient.getAccessToken(),
        onMessage: (message) => dispatch(handleMessage(message)),
        onNotificationMissed: () => dispatch(api.util.invalidateTags([...addTagTypes])),
        onReconnected: () => dispatch(api.util.invalidateTags(['notifications'])),
        // Refetching the profile renews an expired token, and ends a revoked session.
        onTokenRejected: () => dispatch(api.util.invalidateTags(['me'])),
      })
    })
    return () => {
      isCurrent = false
      closeConnection?.()
    }
  }, [apiClient, apiUrl, dispatch, foregroundCount, isOnline])
}

function handleMessage(message: LiveMessage): AppThunk {
  return (dispatch, getState, { services }) => {
    if (message.type === 'roster_changed' && message.sessionId) {
      dispatch(refreshStoredRoster(message.sessionId))
      return
    }
    if (message.type === 'safety_sheets_changed' && message.sessionId) {
      dispatch(refreshSafetySheets(message.sessionId))
      return
    }
    if (message.type === 'notifications_read') dispatch(api.util.invalidateTags(['notifications']))
    if (message.type === 'order_changed') dispatch(checkoutApi.util.invalidateTags(['checkout']))
    if (message.type === 'dues_settled') dispatch(api.util.invalidateTags(['billing', 'catalog']))

    const { notification, refetchWindowSeconds, shouldAlert } = message
    if (!notification) return
    if (shouldAlert) services.pushService.emitMessage(notification)
    const tags = TAGS_BY_TARGET[notification.target.split('/')[0]] ?? [...addTagTypes]
    // The notification of a user's own write is created as read, and that write updates the cache.
    const isOwnWrite = notification.readAt !== null && selectHasRecentWrite(getState())
    if (isOwnWrite && tags === BOOKING_TAGS) return
    // Jitter prevents the phones that are notified together from refetching at once.
    const dueAt = Date.now() + Math.random() * refetchWindowSeconds * 1_000
    dispatch(tagsDeferred({ tags, dueAt }))
  }
}

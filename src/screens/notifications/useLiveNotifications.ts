import { useEffect } from 'react'

import { useApiClient } from '../../api/ApiClientContext'
import { addTagTypes, api, type LiveMessage } from '../../api/generated'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { refreshStoredRoster } from '../../redux/attendance/actions'
import { refreshSafetySheets } from '../../redux/attendance/safetySheets'
import { useForegroundCount, useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import type { AppThunk } from '../../redux/store'
import { openLiveConnection } from './liveConnection'

type CacheTag = (typeof addTagTypes)[number]

const BOOKING_TAGS: CacheTag[] = ['notifications', 'registrations', 'catalog', 'billing']
const BOOKING_TARGET_PATTERN = /^(registrations|invoices)\//

/** Receives notifications while the device is online, and refreshes the data that they concern. */
export function useLiveNotifications(): void {
  const apiClient = useApiClient()
  const dispatch = useAppDispatch()
  const { apiUrl } = usePlatformServices()
  const isOnline = useIsOnline()
  // The system can drop a suspended app's socket without a close event, so each return reconnects.
  const foregroundCount = useForegroundCount()

  useEffect(() => {
    if (!isOnline) return
    return openLiveConnection({
      apiUrl,
      getAccessToken: () => apiClient.getAccessToken(),
      onMessage: (message) => dispatch(handleMessage(message)),
      onNotificationMissed: () => dispatch(api.util.invalidateTags([...addTagTypes])),
      // Refetching the profile renews an expired token, and ends a revoked session.
      onTokenRejected: () => dispatch(api.util.invalidateTags(['me'])),
    })
  }, [apiClient, apiUrl, dispatch, foregroundCount, isOnline])
}

function handleMessage(message: LiveMessage): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (message.type === 'roster_changed' && message.sessionId) {
      dispatch(refreshStoredRoster(message.sessionId))
      return
    }
    if (message.type === 'safety_sheets_changed' && message.sessionId) {
      dispatch(refreshSafetySheets(message.sessionId))
      return
    }
    if (message.notification && message.shouldAlert) {
      services.pushService.emitMessage(message.notification)
    }
    dispatch(api.util.invalidateTags(getStaleTags(message)))
  }
}

function getStaleTags({ notification }: LiveMessage): CacheTag[] {
  if (!notification) return ['notifications']
  return BOOKING_TARGET_PATTERN.test(notification.target) ? BOOKING_TAGS : [...addTagTypes]
}

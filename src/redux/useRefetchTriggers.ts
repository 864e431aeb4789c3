import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useApiClient } from '../api/ApiClientContext'
import { addTagTypes, api } from '../api/generated'
import { i18n } from '../i18n'
import { usePlatformServices } from '../platform/PlatformServicesContext'
import { reportDeviceConnectivity } from './connectivity'
import { useAppDispatch, useAppSelector } from './hooks'

const PROBE_INTERVAL_MS = 5_000

const { onFocus, onFocusLost, onOnline } = api.internalActions

/** Refetches the queries in use on foregrounding, on reconnection and on a language change. */
export function useRefetchTriggers(): void {
  const apiClient = useApiClient()
  const dispatch = useAppDispatch()
  const { connectivity } = usePlatformServices()
  const needsRefetch = useAppSelector((state) => state.connectivity.needsRefetch)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost())
      // The system can end a suspended app before a throttled save.
      if (status !== 'active') dispatch((_dispatch, _getState, { flushStorage }) => flushStorage())
    })
    return () => subscription.remove()
  }, [dispatch])

  useEffect(
    () => connectivity.subscribe((isOnline) => dispatch(reportDeviceConnectivity(isOnline))),
    [connectivity, dispatch],
  )

  // Responses carry translated text.
  useEffect(() => {
    const invalidateAll = () => dispatch(api.util.invalidateTags([...addTagTypes]))
    i18n.on('languageChanged', invalidateAll)
    return () => {
      i18n.off('languageChanged', invalidateAll)
    }
  }, [dispatch])

  // The device reports no end to an outage that only a failed request revealed.
  useEffect(() => {
    if (!needsRefetch) return
    const interval = setInterval(() => {
      apiClient.checkHealth().then(
        () => dispatch(onOnline()),
        () => undefined,
      )
    }, PROBE_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [apiClient, dispatch, needsRefetch])
}

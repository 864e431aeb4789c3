import { useEffect } from 'react'

import { useApiClient } from '../api/ApiClientContext'
import { usePlatformServices } from '../platform/PlatformServicesContext'
import { useAppDispatch, useAppSelector } from './hooks'
import { revocationCompleted } from './revocations'

/** Sends the queued revocations. A failed one is retried on reconnection and on the next launch. */
export function useTokenRevocation(): void {
  const apiClient = useApiClient()
  const dispatch = useAppDispatch()
  const { connectivity } = usePlatformServices()
  const refreshToken = useAppSelector((state) => state.revocations.refreshTokens.at(0))

  useEffect(() => {
    if (refreshToken === undefined) return
    return connectivity.subscribe((isOnline) => {
      if (!isOnline) return
      apiClient.revokeRefreshToken(refreshToken).then(
        () => dispatch(revocationCompleted(refreshToken)),
        () => undefined,
      )
    })
  }, [apiClient, connectivity, dispatch, refreshToken])
}

import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useApiClient } from '../../api/ApiClientContext'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useIsOnline } from '../../redux/connectivity'

type Props = { url: string }

const MAX_RETRY_COUNT = 2

/** Fills its parent with the photo at the API path `url`. It is transparent until it has loaded. */
export function CoverPhoto({ url }: Props) {
  const { apiUrl, RemoteImage } = usePlatformServices()
  const apiClient = useApiClient()
  const isOnline = useIsOnline()
  const [{ retryCount, hasFailed }, setAttempt] = useState({ retryCount: 0, hasFailed: false })

  useEffect(() => {
    if (!hasFailed || !isOnline || retryCount === MAX_RETRY_COUNT) return
    // The image's own request cannot renew an expired access token; any API request does.
    apiClient.sendRequest({ url: '/me' }).then(
      () => setAttempt({ retryCount: retryCount + 1, hasFailed: false }),
      () => undefined,
    )
  }, [apiClient, hasFailed, isOnline, retryCount])

  return (
    <RemoteImage
      // iOS does not reload an image when only its headers change.
      key={retryCount}
      source={{
        uri: apiUrl + url,
        headers: { Authorization: `Bearer ${apiClient.getAccessToken()}` },
      }}
      onError={() => setAttempt({ retryCount, hasFailed: true })}
      style={StyleSheet.absoluteFill}
    />
  )
}

import { useEffect, useEffectEvent, useState } from 'react'
import { Image } from 'react-native'

import type { RemoteImageProps } from '../../src/platform/PlatformServices'
import { readDataUri } from '../../src/platform/readDataUri'

/** A browser's image element cannot send headers, so this one downloads the image first. */
export function PreviewRemoteImage({ source, onError, style }: RemoteImageProps) {
  const [dataUri, setDataUri] = useState<string>()

  const loadImage = useEffectEvent(async (uri: string) => {
    const response = await fetch(uri, { headers: source.headers }).catch(() => null)
    if (response?.ok) setDataUri(await readDataUri(await response.blob()))
    else onError()
  })

  useEffect(() => void loadImage(source.uri), [source.uri])

  return dataUri ? <Image source={{ uri: dataUri }} style={style} /> : null
}

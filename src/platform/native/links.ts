import { Linking, Platform, Share } from 'react-native'

import type { Links } from '../PlatformServices'

// openURL rejects when no app handles a URL. canOpenURL would need every scheme declared natively.
export const links: Links = {
  openUrl: (url) => isFulfilled(Linking.openURL(url)),
  openMap(address) {
    const searchUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'
    return links.openUrl(`${searchUrl}?q=${encodeURIComponent(address)}`)
  },
  openAppSettings: () => isFulfilled(Linking.openSettings()),
  // Android ignores the url field.
  shareUrl: (url) => isFulfilled(Share.share(Platform.OS === 'ios' ? { url } : { message: url })),
}

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  )
}

import type { Links } from '../../src/platform/PlatformServices'
import type { PreviewDevice } from './previewDevice'

/** Records each URL instead of leaving the page. */
export function createLinks(device: PreviewDevice): Links {
  async function recordUrl(url: string) {
    device.openedUrls.push(url)
    return true
  }
  return {
    openUrl: recordUrl,
    shareUrl: recordUrl,
    openMap: (address) => recordUrl(`geo:0,0?q=${encodeURIComponent(address)}`),
    openAppSettings: () => recordUrl('app-settings:'),
  }
}

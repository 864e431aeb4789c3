import { FakePushService } from '../FakePushService'

/** The simulated phone's state, exposed as `window.previewDevice` to the console and Playwright. */
export type PreviewDevice = {
  pushService: FakePushService
  /** Governs the photo library too. */
  cameraPermission: 'granted' | 'denied'
  isBrightnessMaximized: boolean
  openedUrls: string[]
}

declare global {
  interface Window {
    previewDevice: PreviewDevice
  }
}

export function createPreviewDevice(): PreviewDevice {
  return {
    pushService: new FakePushService(),
    cameraPermission: 'granted',
    isBrightnessMaximized: false,
    openedUrls: [],
  }
}

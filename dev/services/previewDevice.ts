import { i18n, type Language } from '../../src/i18n'
import { FakePushService } from '../FakePushService'
import { emulateFontScale } from '../fontScale'

/** The simulated phone's state, exposed as `window.previewDevice` to the console and Playwright. */
export type PreviewDevice = {
  pushService: FakePushService
  /** Governs the photo library too. */
  cameraPermission: 'granted' | 'denied'
  isBrightnessMaximized: boolean
  openedUrls: string[]
  /** 2 is 200% text. */
  setFontScale(fontScale: number): void
  setLanguage(language: Language): Promise<void>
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
    setFontScale: emulateFontScale(),
    async setLanguage(language) {
      if (language !== i18n.language) await i18n.changeLanguage(language)
    },
  }
}

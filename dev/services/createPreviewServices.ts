import type { PlatformServices } from '../../src/platform/PlatformServices'
import { authBrowser } from './authBrowser'
import { connectivity } from './connectivity'
import { createImagePicker, createUploadBody, documentPicker } from './filePickers'
import { createLinks } from './links'
import { PreviewDateTimePicker } from './PreviewDateTimePicker'
import { createPreviewDevice } from './previewDevice'
import { PreviewRemoteImage } from './PreviewRemoteImage'
import { PreviewScannerView } from './PreviewScannerView'
import { createLocalStorage, tokenStorage } from './storage'

export function createPreviewServices(): PlatformServices {
  const device = createPreviewDevice()
  window.previewDevice = device

  return {
    // The preview server proxies the API, so both share one origin.
    apiUrl: window.location.origin,
    oauthRedirectUri: `${window.location.origin}/preview-callback.html`,
    tokenStorage,
    keyValueStorage: createLocalStorage('asyncStorage'),
    encryptedStorage: createLocalStorage('encryptedStorage'),
    connectivity,
    authBrowser,
    pushService: device.pushService,
    imagePicker: createImagePicker(device),
    documentPicker,
    createUploadBody,
    draftFiles: { setFiles: async () => undefined, getCopy: (file) => file },
    fileViewer: {
      openPdf: async ({ content }) => window.open(URL.createObjectURL(content)) !== null,
      async sharePdf({ name, content }) {
        const href = URL.createObjectURL(content)
        Object.assign(document.createElement('a'), { href, download: name }).click()
        return true
      },
      deleteFile: async ({ uri }) => URL.revokeObjectURL(uri),
      clearFiles: async () => undefined,
    },
    DateTimePicker: PreviewDateTimePicker,
    RemoteImage: PreviewRemoteImage,
    brightness: {
      async maximizeBrightness() {
        device.isBrightnessMaximized = true
      },
      async restoreBrightness() {
        device.isBrightnessMaximized = false
      },
    },
    codeScanner: {
      requestCameraPermission: async () => device.cameraPermission,
      ScannerView: PreviewScannerView,
    },
    links: createLinks(device),
    getDeviceLanguage: () => navigator.language,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme
    },
  }
}

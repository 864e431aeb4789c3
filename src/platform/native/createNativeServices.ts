import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Appearance, Image, Platform } from 'react-native'
import { getLocales } from 'react-native-localize'

import type { PlatformServices } from '../PlatformServices'
import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { API_URL } from './apiUrl'
import { authBrowser, OAUTH_REDIRECT_URI } from './authBrowser'
import { createBrightness } from './brightness'
import { requestCameraPermission } from './cameraPermission'
import { createConnectivity } from './connectivity'
import { createUploadBody } from './createUploadBody'
import { documentPicker } from './documentPicker'
import { draftFiles } from './draftFiles'
import { createEncryptedStorage } from './encryptedStorage'
import { fileViewer } from './fileViewer'
import { imagePicker } from './imagePicker'
import { IosDateTimePicker } from './IosDateTimePicker'
import { createKeychain } from './keychain'
import { links } from './links'
import { createPushService } from './pushService'
import { ScannerView } from './ScannerView'
import { createTokenStorage } from './tokenStorage'

export function createNativeServices(): PlatformServices {
  const installationStorage = createAsyncStorage('installation')
  const keychain = createKeychain(installationStorage)

  return {
    apiUrl: API_URL,
    oauthRedirectUri: OAUTH_REDIRECT_URI,
    tokenStorage: createTokenStorage(keychain),
    keyValueStorage: createAsyncStorage('app'),
    encryptedStorage: createEncryptedStorage(keychain),
    connectivity: createConnectivity(API_URL),
    authBrowser,
    pushService: createPushService(installationStorage),
    imagePicker,
    documentPicker,
    createUploadBody,
    draftFiles,
    fileViewer,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    RemoteImage: Image,
    brightness: createBrightness(),
    codeScanner: { requestCameraPermission, ScannerView },
    links,
    getDeviceLanguage: () => getLocales()[0].languageTag,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
  }
}

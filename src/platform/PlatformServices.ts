import type { ComponentType } from 'react'
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native'

/** Everything that needs a device. The entry point passes an implementation to `App`. */
export type PlatformServices = {
  /** The API origin, without a trailing slash. */
  apiUrl: string
  oauthRedirectUri: string
  tokenStorage: TokenStorage
  /** Unencrypted. Must not hold health, billing or card data. */
  keyValueStorage: KeyValueStorage & { getAllKeys(): Promise<string[]> }
  encryptedStorage: EncryptedStorage
  connectivity: Connectivity
  authBrowser: AuthBrowser
  pushService: PushService
  imagePicker: ImagePicker
  documentPicker: DocumentPicker
  /** Returns the multipart body of `POST /uploads` for `file`. */
  createUploadBody(file: PickedFile): Promise<FormData>
  draftFiles: DraftFiles
  fileViewer: FileViewer
  DateTimePicker: ComponentType<DateTimePickerProps>
  RemoteImage: ComponentType<RemoteImageProps>
  brightness: Brightness
  codeScanner: CodeScanner
  links: Links
  /** Returns a BCP 47 tag such as `es-MX`. */
  getDeviceLanguage(): string
  /** Applies the appearance preference to system dialogs, pickers and the keyboard. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void
}

export type Unsubscribe = () => void

export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export type Tokens = { accessToken: string; refreshToken: string }

export type TokenStorage = {
  getTokens(): Promise<Tokens | null>
  setTokens(tokens: Tokens): Promise<void>
  clearTokens(): Promise<void>
}

/** Also a valid redux-persist storage engine. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export type EncryptedStorage = KeyValueStorage & {
  /** Discards the data with its key, for a storage whose key cannot be read. */
  reset(): Promise<void>
}

export type Connectivity = {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export type AuthBrowserResult =
  { status: 'redirected'; url: string } | { status: 'cancelled' } | { status: 'error' }

export type AuthBrowser = {
  /** Shows `authorizationUrl` until it redirects to `oauthRedirectUri` or the user closes it. */
  openAuthSession(authorizationUrl: string): Promise<AuthBrowserResult>
}

export type PushMessage = {
  id: string
  title: string
  body: string
  /** The `target` of the API's Notification: the screen that a tap opens. */
  target: string
}

export type NotificationPress = Pick<PushMessage, 'id' | 'target'>

export type Reminder = PushMessage & { triggerAt: Date }

export type PushService = {
  /** Asks for permission if undetermined. Returns the device token, or null when denied. */
  register(): Promise<string | null>
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>
  onMessage(listener: (message: PushMessage) => void): Unsubscribe
  /** Passes `message` to the `onMessage` listeners. The live connection calls this. */
  emitMessage(message: PushMessage): void
  showNotification(message: PushMessage): Promise<void>
  /** Makes `reminders` the only scheduled notifications. Those in the past are not added. */
  replaceReminders(reminders: Reminder[]): Promise<void>
  /** False when Android may delay a reminder, until the user allows it in `openAlarmSettings`. */
  canScheduleExactAlarms(): Promise<boolean>
  openAlarmSettings(): Promise<void>
  /** A tap made before any listener exists, as on a cold start, goes to the first listener. */
  onNotificationPress(listener: (press: NotificationPress) => void): Unsubscribe
  /** Removes every displayed and scheduled notification. */
  clearNotifications(): Promise<void>
}

export type PickedFile = {
  /** A local address that `Image` can display. */
  uri: string
  name: string
  mimeType: string
  sizeBytes: number | null
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'error' }

/** Yields JPEG or PNG; HEIC is converted to JPEG. */
export type ImagePicker = {
  takePhoto(): Promise<PickResult>
  pickPhoto(): Promise<PickResult>
}

export type DocumentPicker = {
  /** Offers PDF, JPEG and PNG files. Needs no permission. */
  pickDocument(): Promise<PickResult>
  /** Offers JPEG and PNG files. Needs no permission. */
  pickImageFile(): Promise<PickResult>
}

/** Copies of a draft's picked files, which neither the system nor `clearFiles` deletes. */
export type DraftFiles = {
  /** Copies each of `files` and deletes all other copies. It does not reject. */
  setFiles(files: readonly PickedFile[]): Promise<void>
  /** Returns `file` with the URI of its copy. */
  getCopy(file: PickedFile): PickedFile
}

export type PdfFile = { name: string; content: Blob }

export type FileViewer = {
  /**
   * Shows a PDF in the system viewer. The caller downloads `content` through the API client
   * (`responseType: 'blob'`), so token refresh and timeouts apply. Returns false on failure.
   */
  openPdf(file: PdfFile): Promise<boolean>
  /** Opens the system's share sheet. Returns false on failure, and true if the user dismisses it. */
  sharePdf(file: PdfFile): Promise<boolean>
  /** Deletes the local copy of a picked file. Never rejects. */
  deleteFile(file: PickedFile): Promise<void>
  /** Deletes the local copies of every viewed and picked file. */
  clearFiles(): Promise<void>
}

/** The picker is a modal dialog that is open while mounted. Dates are in the device's zone. */
export type DateTimePickerProps = {
  mode: 'date' | 'time'
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  title: string
  confirmLabel: string
  cancelLabel: string
  onConfirm(value: Date): void
  onCancel(): void
}

/** An image that the platform downloads with `source.headers`, and caches. */
export type RemoteImageProps = {
  source: { uri: string; headers: Record<string, string> }
  onError(): void
  style: StyleProp<ImageStyle>
}

/** Neither method rejects: a code must be displayed even if the brightness cannot change. */
export type Brightness = {
  maximizeBrightness(): Promise<void>
  restoreBrightness(): Promise<void>
}

export type ScannerViewProps = {
  /** Called repeatedly while a QR code is in view. */
  onScan(code: string): void
  isTorchOn?: boolean
  style?: StyleProp<ViewStyle>
}

export type CodeScanner = {
  requestCameraPermission(): Promise<'granted' | 'denied'>
  /** Mount only after the permission is granted. */
  ScannerView: ComponentType<ScannerViewProps>
}

/** Each method returns false when the device has no app for the action. */
export type Links = {
  /** Opens an `https:`, `mailto:`, `tel:` or `webcal:` URL. */
  openUrl(url: string): Promise<boolean>
  openMap(address: string): Promise<boolean>
  openAppSettings(): Promise<boolean>
  shareUrl(url: string): Promise<boolean>
}

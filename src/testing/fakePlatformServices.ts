import { createElement } from 'react'
import { Image, TextInput } from 'react-native'

import { createEventChannel } from '../platform/createEventChannel'
import type {
  AuthBrowserResult,
  DateTimePickerProps,
  NotificationPress,
  PermissionStatus,
  PickedFile,
  PickResult,
  PlatformServices,
  PushMessage,
  Reminder,
  ScannerViewProps,
  Tokens,
  TokenStorage,
} from '../platform/PlatformServices'

export type FakePlatformServices = ReturnType<typeof createFakePlatformServices>

/** Storage is in memory. Dialogs are Jest mocks that report a cancellation unless overridden. */
export function createFakePlatformServices() {
  return {
    apiUrl: 'https://api.fieldhouse.test',
    oauthRedirectUri: 'fieldhouse://auth/callback',
    tokenStorage: createFakeTokenStorage(),
    keyValueStorage: createFakeStorage(),
    encryptedStorage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    authBrowser: {
      openAuthSession: mockAsync<AuthBrowserResult, [string]>({ status: 'cancelled' }),
    },
    pushService: createMockPushService(),
    imagePicker: { takePhoto: mockPicker(), pickPhoto: mockPicker() },
    documentPicker: { pickDocument: mockPicker(), pickImageFile: mockPicker() },
    async createUploadBody(file: PickedFile) {
      const body = new FormData()
      body.append('file', file.uri)
      return body
    },
    draftFiles: { setFiles: mockAsync(undefined), getCopy: jest.fn((file: PickedFile) => file) },
    fileViewer: {
      openPdf: mockAsync(true),
      sharePdf: mockAsync(true),
      deleteFile: mockAsync(undefined),
      clearFiles: mockAsync(undefined),
    },
    DateTimePicker: FakeDateTimePicker,
    RemoteImage: Image,
    brightness: {
      maximizeBrightness: mockAsync(undefined),
      restoreBrightness: mockAsync(undefined),
    },
    codeScanner: {
      requestCameraPermission: mockAsync<'granted' | 'denied'>('granted'),
      ScannerView: FakeScannerView,
    },
    links: {
      openUrl: mockAsync(true),
      openMap: mockAsync(true),
      openAppSettings: mockAsync(true),
      shareUrl: mockAsync(true),
    },
    getDeviceLanguage: jest.fn(() => 'en-US'),
    setColorScheme: jest.fn(),
  } satisfies PlatformServices
}

export function createPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2048,
    ...overrides,
  }
}

export function createFakeStorage() {
  const items = new Map<string, string>()
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    reset: async () => items.clear(),
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value)
    },
    async removeItem(key: string) {
      items.delete(key)
    },
  }
}

function createFakeTokenStorage(): TokenStorage {
  let storedTokens: Tokens | null = null
  return {
    getTokens: async () => storedTokens,
    async setTokens(tokens) {
      storedTokens = tokens
    },
    async clearTokens() {
      storedTokens = null
    },
  }
}

function createFakeConnectivity() {
  const changes = createEventChannel<boolean>()
  let isOnline = true
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline)
      return changes.subscribe(listener)
    },
    setOnline(value: boolean) {
      isOnline = value
      changes.emit(value)
    },
  }
}

function createMockPushService() {
  const messages = createEventChannel<PushMessage>()
  const presses = createEventChannel<NotificationPress>()
  return {
    register: mockAsync<string | null>('device-token'),
    getPermissionStatus: mockAsync<PermissionStatus>('undetermined'),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
    showNotification: mockAsync<void, [PushMessage]>(undefined),
    replaceReminders: mockAsync<void, [Reminder[]]>(undefined),
    canScheduleExactAlarms: mockAsync(true),
    openAlarmSettings: mockAsync(undefined),
    onNotificationPress: presses.subscribe,
    pressNotification: presses.emit,
    clearNotifications: mockAsync(undefined),
  }
}

/** Confirm a value with `fireEvent.changeText(getByTestId('date-time-input'), '2016-03-09T00:00')`. */
function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return createElement(TextInput, {
    testID: 'date-time-input',
    onChangeText: (text: string) => onConfirm(new Date(text)),
  })
}

/** Scan with `fireEvent.changeText(getByLabelText('Simulated scan'), code)`. */
function FakeScannerView({ onScan }: ScannerViewProps) {
  return createElement(TextInput, { 'aria-label': 'Simulated scan', onChangeText: onScan })
}

function mockPicker() {
  return mockAsync<PickResult>({ status: 'cancelled' })
}

function mockAsync<Result, Arguments extends unknown[] = unknown[]>(result: Result) {
  return jest.fn<Promise<Result>, Arguments>(async () => result)
}

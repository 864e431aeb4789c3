import { closeBrowser, openBrowser } from '@swan-io/react-native-browser'
import { Linking } from 'react-native'

import { authBrowser } from './authBrowser'

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(async () => undefined),
  closeBrowser: jest.fn(),
}))

const AUTHORIZATION_URL = 'https://api.fieldhouse.test/auth/authorize'
const REDIRECT_URL = 'fieldhouse://auth/callback?code=abc&state=xyz'

function emitDeepLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url })
}

function emitBrowserClose() {
  jest.mocked(openBrowser).mock.lastCall?.[1]?.onClose?.()
}

beforeEach(() => jest.clearAllMocks())

test('returns the redirect URL', async () => {
  const result = authBrowser.openAuthSession(AUTHORIZATION_URL)

  emitDeepLink(REDIRECT_URL)
  emitBrowserClose()

  expect(await result).toEqual({ status: 'redirected', url: REDIRECT_URL })
})

test('closes the browser after the redirect', () => {
  authBrowser.openAuthSession(AUTHORIZATION_URL)

  emitDeepLink(REDIRECT_URL)

  expect(closeBrowser).toHaveBeenCalledTimes(1)
})

test('returns cancelled when the user closes the browser', async () => {
  const result = authBrowser.openAuthSession(AUTHORIZATION_URL)

  emitBrowserClose()

  expect(await result).toEqual({ status: 'cancelled' })
})

test('ignores other deep links', async () => {
  const result = authBrowser.openAuthSession(AUTHORIZATION_URL)

  emitDeepLink('fieldhouse://notifications')
  emitDeepLink(REDIRECT_URL)

  expect(await result).toEqual({ status: 'redirected', url: REDIRECT_URL })
})

test('returns error when the browser cannot open', async () => {
  jest.mocked(openBrowser).mockRejectedValueOnce(new Error('no_current_activity'))

  expect(await authBrowser.openAuthSession(AUTHORIZATION_URL)).toEqual({ status: 'error' })
})

import { screen } from '@testing-library/react-native'

import type { AccountResponse } from '../../api/generated'
import { createPickedFile } from '../../testing/fakePlatformServices'
import { fillField, pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse, NOT_APPLIED_MESSAGE } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { STORED_TOKENS } from '../../testing/runtime'
import { AccountScreen } from './AccountScreen'

function renderAccount(overrides: Partial<AccountResponse> = {}) {
  const account = {
    version: 3,
    phone: null,
    email: 'dana@example.org',
    pendingEmail: null,
    photoUri: null,
  }
  mockResponse('GET /me/account', { ...account, ...overrides })
  return renderWithProviders(<AccountScreen />)
}

test('saves the phone number with its version', async () => {
  const requests = mockResponse('PUT /me/phone')
  await renderAccount()
  await pressButton(/^Phone/)
  await fillField('Phone number', '(312) 555-0188')

  await pressButton('Save')

  await screen.findByText('Phone number saved.')
  expect(requests).toMatchObject([{ body: { phone: '(312) 555-0188', version: 3 } }])
})

test('confirms a phone number whose response was lost', async () => {
  const { reportApplied } = mockLostResponse('PUT /me/phone')
  await renderAccount()
  await pressButton(/^Phone/)
  await fillField('Phone number', '(312) 555-0188')
  await pressButton('Save')
  await screen.findByText(CHECKING_TITLE)

  await reportApplied('updatePhone', null)

  expect(await screen.findByText('Phone number saved.')).toBeOnTheScreen()
})

test('keeps the typed email when its request never arrived', async () => {
  const { reportNotApplied } = mockLostResponse('POST /me/email-change')
  await renderAccount()
  await pressButton(/^Email/)
  await fillField('New email', 'new@example.org')
  await pressButton('Send link')
  await screen.findByText(CHECKING_TITLE)

  await reportNotApplied()

  await screen.findByText(NOT_APPLIED_MESSAGE)
  expect(screen.getByLabelText('New email')).toHaveDisplayValue('new@example.org')
})

test('keeps a rejected email and shows its error', async () => {
  const error = { code: 'invalid_input', message: 'Invalid.', fieldErrors: { email: 'Check it.' } }
  mockErrorResponse('POST /me/email-change', 422, error)
  await renderAccount()
  await pressButton(/^Email/)
  await fillField('New email', 'dana')

  await pressButton('Send link')

  await screen.findByText('Check it.')
  expect(screen.getByLabelText('New email')).toHaveDisplayValue('dana')
})

test('cancels a pending email change', async () => {
  mockResponse('DELETE /me/email-change')
  await renderAccount({ pendingEmail: 'new@example.org' })

  await pressButton('Cancel')

  expect(await screen.findByText('Your email stays the same.')).toBeOnTheScreen()
})

test('opens the hosted password page', async () => {
  const { services } = await renderAccount()

  await pressButton(/^Change password/)

  expect(services.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('/auth/change-password?login_hint=dana%40example.org'),
  )
})

test('names this session when signing out the others', async () => {
  const requests = mockResponse('POST /me/sign-out-others')
  await renderAccount()
  await pressButton(/^Sign out other devices/)

  await pressButton('Sign them out')

  await screen.findByText('Your other devices are signed out.')
  expect(requests).toMatchObject([{ body: { refreshToken: STORED_TOKENS.refreshToken } }])
})

test('uploads a new photo', async () => {
  mockResponse('POST /uploads', { url: '/uploads/1' })
  const requests = mockResponse('PUT /persons/person-dana/photo')
  const { services } = await renderAccount()
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'picked', file: createPickedFile() })
  await pressButton(/^Add a photo/)

  await pressButton('Take a photo')

  await screen.findByText('Photo saved.')
  expect(requests).toMatchObject([{ body: { fileUrl: '/uploads/1' } }])
})

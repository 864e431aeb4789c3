import { act, waitFor } from '@testing-library/react-native'

import { accountPreferencesChanged, selectAccountPreferences } from '../../redux/preferences'
import { createMe } from '../../testing/factories/users'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { mockResponse } from '../../testing/mockApi'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { useLanguageSync } from './useLanguageSync'

const SELECT_SPANISH = accountPreferencesChanged({ userId: 'user-dana', unsavedLanguage: 'es' })

function renderOnSpanishPhone(hasChosenLanguage: boolean) {
  const services = createFakePlatformServices()
  services.getDeviceLanguage.mockReturnValue('es-MX')
  return renderSessionHook(useLanguageSync, { me: createMe({ hasChosenLanguage }), services })
}

test('saves the language of the phone to an account that has none chosen', async () => {
  const requests = mockResponse('PATCH /me')

  await renderOnSpanishPhone(false)

  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'es' } }]))
})

test('keeps the language that was chosen on another phone', async () => {
  const { store } = await renderOnSpanishPhone(true)

  expect(store.getState().api.mutations).toEqual({})
})

test('saves a language selected offline after reconnecting', async () => {
  const requests = mockResponse('PATCH /me')
  const app = await renderSessionHook(useLanguageSync)
  app.setOnline(false)
  await act(async () => app.store.dispatch(SELECT_SPANISH))

  app.setOnline(true)

  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'es' } }]))
})

test('forgets a selection once the server has stored it', async () => {
  mockResponse('PATCH /me')
  const { store } = await renderSessionHook(useLanguageSync)

  await act(async () => store.dispatch(SELECT_SPANISH))

  await waitFor(() =>
    expect(selectAccountPreferences(store.getState(), 'user-dana').unsavedLanguage).toBeNull(),
  )
})

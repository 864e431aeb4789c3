import { act, waitFor } from '@testing-library/react-native'

import { preferencesChanged } from '../../redux/preferences'
import { createFakePlatformServices } from '../../testing/fakePlatformServices'
import { mockResponse } from '../../testing/mockApi'
import { renderSessionHook } from '../../testing/renderSessionHook'
import { useLanguageSync } from './useLanguageSync'

test('saves the language of the phone to the account', async () => {
  const requests = mockResponse('PATCH /me')
  const services = createFakePlatformServices()
  services.getDeviceLanguage.mockReturnValue('es-MX')

  await renderSessionHook(useLanguageSync, { services })

  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'es' } }]))
})

test('saves a language selected offline after reconnecting', async () => {
  const requests = mockResponse('PATCH /me')
  const app = await renderSessionHook(useLanguageSync)
  app.setOnline(false)
  await act(async () => app.store.dispatch(preferencesChanged({ language: 'es' })))

  app.setOnline(true)

  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'es' } }]))
})

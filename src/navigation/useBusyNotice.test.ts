import { screen } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { mockRoute } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'

test('the member is told while a busy server is retried', async () => {
  const app = await renderApp()
  app.setOnline(false)
  const headers = { 'Retry-After': '1' }
  mockRoute('GET /me', () => new HttpResponse(null, { status: 503, headers }))

  app.setOnline(true)

  expect(await screen.findByText(/It's busy right now/)).toBeOnTheScreen()
})

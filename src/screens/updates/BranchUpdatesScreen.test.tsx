import { fireEvent, screen } from '@testing-library/react-native'

import { createPage } from '../../testing/factories/pages'
import { createBranchUpdate } from '../../testing/factories/updates'
import { mockPendingResponse, mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { BranchUpdatesScreen } from './BranchUpdatesScreen'

const update = createBranchUpdate()

test('shows a skeleton while loading', async () => {
  mockPendingResponse('GET /updates')

  await renderWithProviders(<BranchUpdatesScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('names the home branch when it has no updates', async () => {
  mockResponse('GET /updates', createPage([]))

  await renderWithProviders(<BranchUpdatesScreen />)

  expect(await screen.findByText('News and notices from Riverside show up here.')).toBeOnTheScreen()
})

test('offers a retry after an error', async () => {
  mockErrorResponse('GET /updates', 500, { code: 'internal_error', message: 'Please try again.' })

  await renderWithProviders(<BranchUpdatesScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('keeps the feed under the offline banner', async () => {
  mockResponse('GET /updates', createPage([update]))
  const app = await renderWithProviders(<BranchUpdatesScreen />)
  await screen.findByText(update.title)

  app.setOnline(false)

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen()
  expect(screen.getByText(update.summary)).toBeOnTheScreen()
})

test('a pressed update opens with its whole text', async () => {
  mockResponse('GET /updates', createPage([update]))
  mockResponse('GET /updates/update-1', update)
  await renderApp({ target: 'updates' })

  fireEvent.press(await screen.findByRole('button', { name: update.title }))

  expect(await screen.findByText(/The other four open at 7:00 AM/)).toBeOnTheScreen()
})

test('a link to a removed update shows the reason', async () => {
  mockErrorResponse('GET /updates/:id', 404, {
    code: 'not_found',
    message: 'It may have been removed.',
  })

  await renderApp({ target: 'updates/update-1' })

  expect(await screen.findByText('It may have been removed.')).toBeOnTheScreen()
})

test('an update listed on Home opens offline', async () => {
  mockResponse('GET /updates', createPage([update]))
  const app = await renderApp()
  await screen.findByText(update.title)
  app.setOnline(false)

  fireEvent.press(screen.getByText(update.title))

  expect(await screen.findByText(/The other four open at 7:00 AM/)).toBeOnTheScreen()
})

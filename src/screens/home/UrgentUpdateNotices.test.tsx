import { fireEvent, screen } from '@testing-library/react-native'

import { createBranchUpdate } from '../../testing/factories/updates'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

const update = createBranchUpdate()

async function renderHome(urgentUntil: string) {
  mockResponse('GET /sync/urgentUpdates', [{ ...update, urgentUntil }])
  mockResponse('GET /updates/:id', update)
  await renderApp()
  await screen.findByText('Nothing here yet')
}

test('an urgent update opens its full text', async () => {
  await renderHome('2099-01-01T00:00:00Z')

  fireEvent.press(screen.getByText('Details'))

  expect(await screen.findByText(/The other four open/)).toBeOnTheScreen()
})

test('an update that is no longer urgent is left out', async () => {
  await renderHome('2020-01-01T00:00:00Z')

  expect(screen.queryByText(update.title)).toBeNull()
})

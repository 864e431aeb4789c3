import { fireEvent, screen } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import type { SpaceResponse } from '../../api/generated'
import { createPage } from '../../testing/factories/pages'
import { createSpace } from '../../testing/factories/rentals'
import { createBranch } from '../../testing/factories/users'
import {
  mockPendingResponse,
  mockResponse,
  mockRoute,
  mockServerError,
} from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { SpaceListScreen } from './SpaceListScreen'

const court = createSpace()
const pool = createSpace({ id: 'space-pool', name: 'Teaching Pool', type: 'pool' })

/** Responds by the value of the query parameter `name`; `all` stands for its absence. */
function mockSpacesBy(name: string, spacesByValue: Record<string, SpaceResponse[]>) {
  mockRoute('GET /spaces', ({ url }) =>
    HttpResponse.json(createPage(spacesByValue[url.searchParams.get(name) ?? 'all'] ?? [])),
  )
}

beforeEach(() => {})

test('a card shows the branch, the headcount limit and the hourly price', async () => {
  mockResponse('GET /spaces', createPage([court]))

  await renderWithProviders(<SpaceListScreen />)

  expect(await screen.findByText('Riverside · Up to 20 people')).toBeOnTheScreen()
  expect(screen.getByText('$35.00 / hour')).toBeOnTheScreen()
})

test('a type chip lists the spaces of that type', async () => {
  mockSpacesBy('type', { all: [court], pool: [pool] })
  await renderWithProviders(<SpaceListScreen />)

  fireEvent.press(screen.getByLabelText('Pools'))

  expect(await screen.findByText('Teaching Pool')).toBeOnTheScreen()
})

test('the branch chip lists the spaces of another branch', async () => {
  mockResponse('GET /branches', [
    createBranch(),
    createBranch({ id: 'northgate', name: 'Northgate' }),
  ])
  mockSpacesBy('branchId', { northgate: [pool] })
  await renderWithProviders(<SpaceListScreen />)

  fireEvent.press(screen.getByLabelText('Branch: Riverside'))
  fireEvent.press(await screen.findByText('Northgate'))

  expect(await screen.findByText('Teaching Pool')).toBeOnTheScreen()
})

test('a branch without spaces links to all branches', async () => {
  mockSpacesBy('branchId', { all: [pool] })
  await renderWithProviders(<SpaceListScreen />)

  fireEvent.press(await screen.findByText('Browse all branches'))

  expect(await screen.findByText('Teaching Pool')).toBeOnTheScreen()
})

test('a type without spaces can be cleared', async () => {
  mockSpacesBy('type', { all: [court] })
  await renderWithProviders(<SpaceListScreen />)
  fireEvent.press(screen.getByLabelText('Pools'))

  fireEvent.press(await screen.findByText('Clear filters'))

  expect(await screen.findByText('Court 2')).toBeOnTheScreen()
})

test('a skeleton shows while the list loads', async () => {
  mockPendingResponse('GET /spaces')

  await renderWithProviders(<SpaceListScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('a failed list can be retried', async () => {
  mockServerError('GET /spaces')
  await renderWithProviders(<SpaceListScreen />)
  const retryButton = await screen.findByText('Retry')
  mockResponse('GET /spaces', createPage([court]))

  fireEvent.press(retryButton)

  expect(await screen.findByText('Court 2')).toBeOnTheScreen()
})

test('the list stays under the offline banner', async () => {
  mockResponse('GET /spaces', createPage([court]))
  const app = await renderWithProviders(<SpaceListScreen />)
  await screen.findByText('Court 2')

  await app.setOnline(false)

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen()
  expect(screen.getByText('Court 2')).toBeOnTheScreen()
})

import { screen } from '@testing-library/react-native'

import { createPage } from '../../testing/factories/pages'
import { createScheduleItem } from '../../testing/factories/registrations'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { HomeScreen } from './HomeScreen'

test('shows the next three schedule items', async () => {
  const titles = ['Yoga 1', 'Yoga 2', 'Yoga 3', 'Yoga 4']
  const items = titles.map((title) => createScheduleItem({ title, sessionId: title }))
  mockResponse('GET /schedule', createPage(items))

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findAllByText(/^Yoga/)).toHaveLength(3)
})

test('leaves out an item that has ended', async () => {
  const endedItem = createScheduleItem({ endsAt: '2020-01-01T10:00:00Z' })
  mockResponse('GET /schedule', createPage([endedItem]))

  await renderWithProviders(<HomeScreen />)

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen()
})

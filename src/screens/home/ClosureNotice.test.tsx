import { fireEvent, screen } from '@testing-library/react-native'

import { createClosure } from '../../testing/factories/updates'
import { mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { mockCurrentTime } from '../../testing/mockCurrentTime'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ClosureNotice } from './ClosureNotice'

beforeEach(() => {
  mockCurrentTime('2027-01-12T15:00:00Z')
})

test('names the day, the reason and the cancelled session', async () => {
  await renderWithProviders(<ClosureNotice closure={createClosure()} />)

  expect(screen.getByText('Riverside closed Wed, Jan 13')).toBeOnTheScreen()
  expect(screen.getByText('Heavy snow · Swim Lessons is cancelled for Ava.')).toBeOnTheScreen()
})

test('is hidden after the closure has ended', async () => {
  const closure = { ...createClosure(), endsAt: '2027-01-12T14:00:00Z' }

  await renderWithProviders(<ClosureNotice closure={closure} />)

  expect(screen.queryByText(/closed/)).toBeNull()
})

test('Details opens the affected sessions without waiting for a request', async () => {
  mockResponse('GET /closures', [createClosure()])
  mockPendingResponse('GET /closures/:id')
  await renderApp()

  fireEvent.press(await screen.findByText('Details'))

  expect(await screen.findByText('Cancelled · 4:00 PM · Ava')).toBeOnTheScreen()
})

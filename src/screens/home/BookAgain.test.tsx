import { fireEvent, screen } from '@testing-library/react-native'

import type { ClassSession, UsualClass } from '../../api/generated'
import { createClassSession, createEligibility } from '../../testing/factories/classes'
import { createRegistration } from '../../testing/factories/registrations'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { HomeScreen } from './HomeScreen'

async function renderHome(overrides: Partial<UsualClass>, current: Partial<ClassSession> = {}) {
  const usualClass = { ...createClassSession(), personIds: ['person-dana'], ...overrides }
  mockResponse('GET /sync/usualClasses', [usualClass])
  mockResponse('GET /classes/class-1', createClassSession(current))
  mockResponse('GET /offerings/:id/eligibility', [
    createEligibility(),
    createEligibility({ id: 'person-ava', firstName: 'Ava' }),
  ])
  await renderWithProviders(<HomeScreen />)
}

test('two presses book the class for the people who usually go', async () => {
  const requests = mockResponse('POST /registrations', [createRegistration()])
  await renderHome({ personIds: ['person-ava'] })

  fireEvent.press(await screen.findByLabelText(/^Book: Power Cycle/))
  fireEvent.press(await screen.findByText('Book for Ava'))

  await screen.findByText(/is booked for Power Cycle/)
  expect(requests[0].body).toMatchObject({ participants: [{ personId: 'person-ava' }] })
})

test('the sheet offers the waitlist when the class has filled since the last sync', async () => {
  await renderHome({}, { availability: 'full', spotsLeft: 0 })

  fireEvent.press(await screen.findByLabelText(/^Book: Power Cycle/))

  expect(await screen.findByText('Join waitlist for Dana')).toBeOnTheScreen()
})

test('a class that has started is left out', async () => {
  await renderHome({ startsAt: '2020-01-01T10:00:00Z' })

  await screen.findByText('Nothing here yet')

  expect(screen.queryByText('Book again')).toBeNull()
})

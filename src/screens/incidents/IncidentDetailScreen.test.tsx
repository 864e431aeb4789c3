import { fireEvent, screen } from '@testing-library/react-native'

import type { IncidentResponse } from '../../api/generated'
import { mockVersionedRoute } from '../../testing/editConflicts'
import { createIncident, createIncidentNote } from '../../testing/factories/staff'
import { fillField, pressButton } from '../../testing/interactions'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { IncidentDetailScreen } from './IncidentDetailScreen'

const FOLLOW_UP_LABEL = 'Add note or change status'

async function renderIncident(overrides: Partial<IncidentResponse> = {}) {
  mockResponse('GET /incidents/:id', createIncident(overrides))
  const route = {
    key: 'key',
    name: 'IncidentDetail',
    params: { incidentId: 'incident-1' },
  } as const
  const app = await renderWithProviders(<IncidentDetailScreen route={route} />)
  await screen.findByText('Ben scraped his knee.')
  return app
}

test('follow-up is hidden from a reporter who may not follow up', async () => {
  await renderIncident({ canFollowUp: false })

  expect(screen.queryByText(/Follow-up|Add note/)).toBeNull()
})

test('follow-up is disabled offline', async () => {
  const app = await renderIncident()

  app.setOnline(false)

  expect(screen.getByRole('button', { name: FOLLOW_UP_LABEL })).toBeDisabled()
})

describe('the follow-up sheet', () => {
  beforeEach(async () => {
    await renderIncident()
    await pressButton(FOLLOW_UP_LABEL)
  })

  test('sends a note without the unchanged status', async () => {
    const requests = mockResponse('POST /incidents/:id/notes', createIncident())
    await fillField('Note', 'Called his father.')

    await pressButton('Save')

    await screen.findByText('Follow-up saved')
    expect(requests[0].body).toEqual({ text: 'Called his father.', status: null, personIds: [] })
  })

  test('sends a status change without a note', async () => {
    const requests = mockResponse('POST /incidents/:id/notes', createIncident())
    fireEvent.press(await screen.findByRole('radio', { name: 'Closed' }))

    await pressButton('Save')

    await screen.findByText('Follow-up saved')
    expect(requests[0].body).toEqual({ text: '', status: 'closed', version: 1, personIds: [] })
  })

  test('shows the status that a colleague set before replacing it', async () => {
    mockVersionedRoute('POST /incidents/:id/notes', 2)
    mockResponse('GET /incidents/:id', createIncident({ status: 'closed', version: 2 }))
    fireEvent.press(await screen.findByRole('radio', { name: 'In review' }))

    await pressButton('Save')

    expect(await screen.findByText(/Now: Closed/)).toBeOnTheScreen()
  })

  test('adds the saved note to the timeline', async () => {
    const incident = createIncident({ notes: [createIncidentNote()] })
    mockResponse('POST /incidents/:id/notes', incident)
    mockResponse('GET /incidents/:id', incident)
    await fillField('Note', 'Called his father.')

    await pressButton('Save')

    expect(await screen.findByText('Rosa Ortega')).toBeOnTheScreen()
  })

  test('asks for a note or a new status', async () => {
    await pressButton('Save')

    expect(await screen.findByText('Write a note or choose a new status.')).toBeOnTheScreen()
  })

  test('keeps the note after a failed save', async () => {
    mockErrorResponse('POST /incidents/:id/notes', 403, {
      code: 'forbidden',
      message: 'No access.',
    })
    await fillField('Note', 'Called his father.')

    await pressButton('Save')

    await screen.findByText('No access.')
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Called his father.')
  })

  test('asks before discarding a typed note', async () => {
    await fillField('Note', 'Called his father.')

    await pressButton('Close')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

test('a child whose guardians have a summary is offered another one', async () => {
  const person = { id: 'person-ben', firstName: 'Ben', lastName: 'Castillo', colorIndex: 0 }
  const summary = {
    id: 'summary-1',
    person,
    text: 'A scraped knee.',
    hasReader: true,
    sentAt: '2027-01-12T15:00:00Z',
    acknowledgedAt: null,
    acknowledgedByName: null,
  }

  await renderIncident({
    persons: [{ id: person.id, name: 'Ben Castillo', summaryDraft: '' }],
    guardianSummaries: [summary],
  })

  expect(screen.getByText('Send another summary')).toBeOnTheScreen()
})

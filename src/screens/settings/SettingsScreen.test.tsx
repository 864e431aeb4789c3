import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { submissionQueued } from '../../redux/attendance/queue'
import { incidentDraftChanged } from '../../redux/incidentDraft'
import { createBranch } from '../../testing/factories/users'
import { mockErrorResponse, mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { SettingsScreen } from './SettingsScreen'

async function selectOption(rowName: RegExp, optionName: RegExp) {
  fireEvent.press(screen.getByRole('button', { name: rowName }))
  fireEvent.press(await screen.findByRole('radio', { name: optionName }))
}

beforeEach(() => {
  mockResponse('GET /me/deletion-request', { pendingRequest: null })
  mockResponse('GET /branches', [createBranch(), createBranch({ id: 'north', name: 'Northgate' })])
})

test('saves the selected home branch', async () => {
  const requests = mockResponse('PATCH /me')
  await renderWithProviders(<SettingsScreen />)
  await selectOption(/Home branch/, /Northgate/)

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText('Northgate is now your home branch.')).toBeOnTheScreen()
  expect(requests).toMatchObject([{ body: { homeBranchId: 'north', version: 1 } }])
})

test('keeps the selected branch when saving fails', async () => {
  mockErrorResponse('PATCH /me', 404, { code: 'not_found', message: 'It may have been removed.' })
  await renderWithProviders(<SettingsScreen />)
  await selectOption(/Home branch/, /Northgate/)

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(await screen.findByText('It may have been removed.')).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: /Northgate/ })).toBeChecked()
})

test('disables saving the home branch while offline', async () => {
  const app = await renderWithProviders(<SettingsScreen />)
  await selectOption(/Home branch/, /Northgate/)

  app.setOnline(false)

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('applies the selected language', async () => {
  await renderWithProviders(<SettingsScreen />)

  await selectOption(/Language/, /Español/)

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen()
})

test('saves the selected language to the account', async () => {
  const requests = mockResponse('PATCH /me')
  await renderApp({ target: 'settings' })

  await selectOption(/Language/, /Español/)

  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'es' } }]))
})

test('applies the selected appearance', async () => {
  const { services } = await renderWithProviders(<SettingsScreen />)

  await selectOption(/Appearance/, /Dark/)

  await waitFor(() => expect(services.setColorScheme).toHaveBeenLastCalledWith('dark'))
})

test('shows that a deletion request is pending', async () => {
  const pendingRequest = { branch: createBranch(), requestedAt: '2027-01-04T15:00:00Z' }
  mockResponse('GET /me/deletion-request', { pendingRequest })

  await renderWithProviders(<SettingsScreen />)

  expect(await screen.findByText('Request pending')).toBeOnTheScreen()
})

test('signs out after a confirmation', async () => {
  await renderApp({ target: 'settings' })
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }))
  await screen.findByRole('heading', { name: 'Sign out?' })
  const [confirmButton] = screen.getAllByRole('button', { name: 'Sign out' }).slice(-1)

  fireEvent.press(confirmButton)

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})

test('warns before signing out with unsynced attendance', async () => {
  const { store } = await renderWithProviders(<SettingsScreen />)
  const submission = {
    sessionId: 'session-1',
    sessionTitle: 'Aqua Fit',
    submittedAt: '2027-01-04T15:00:00Z',
  }
  await act(async () => store.dispatch(submissionQueued(submission)))

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

  expect(await screen.findByText("1 attendance change hasn't synced")).toBeOnTheScreen()
})

test('warns before signing out with an incident draft', async () => {
  const { store } = await renderWithProviders(<SettingsScreen />)
  const draftAction = incidentDraftChanged({
    type: 'injury',
    sessionId: null,
    occurredOn: '2027-01-05',
    occurredAt: '16:20',
    location: '',
    peopleInvolved: '',
    personIds: [],
    description: 'Ben scraped his knee.',
    photos: [],
  })
  await act(async () => store.dispatch(draftAction))

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

  expect(await screen.findByText("An incident report hasn't been sent")).toBeOnTheScreen()
})

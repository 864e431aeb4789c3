import { act, screen, waitFor } from '@testing-library/react-native'

import { emitAppState } from '../testing/emitAppState'
import { createHealthRecord } from '../testing/factories/family'
import { createPage } from '../testing/factories/pages'
import { createEventRegistration } from '../testing/factories/registrations'
import { createBranchUpdate } from '../testing/factories/updates'
import { openPerson } from '../testing/familyScreens'
import { mockErrorResponse, mockResponse } from '../testing/mockApi'
import { renderApp } from '../testing/renderApp'
import type { TestRuntime } from '../testing/runtime'
import { api } from './generated'

const ERROR = { code: 'not_found', message: 'It may have been removed.' }
const registration = createEventRegistration()
const update = createBranchUpdate()

async function failRefetchOfPerson(status: number) {
  await openPerson({ health: createHealthRecord({ allergies: ['Peanuts'] }) })
  await screen.findByText('Peanuts')
  mockErrorResponse('GET /persons/:id', status, ERROR)
  await act(async () => emitAppState('active'))
}

async function readStorage({ persistor, services }: TestRuntime): Promise<string> {
  await persistor.flush()
  return [...services.keyValueStorage.items.values()].join()
}

async function renderWithStoredLists() {
  mockResponse('GET /updates', createPage([update]))
  mockResponse('GET /registrations', createPage([registration]))
  const app = await renderApp()
  await screen.findByText(update.title)
  await waitFor(() => expect(app.store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0))
  return app
}

test.each([403, 404])(
  "status %i replaces a child's cached allergies with the reason",
  async (status) => {
    await failRefetchOfPerson(status)

    await screen.findByText(ERROR.message)
    expect(screen.queryByText('Peanuts')).toBeNull()
  },
)

test('a server error keeps the cached record', async () => {
  await failRefetchOfPerson(500)

  await screen.findByText(/We couldn't refresh this/)
  expect(screen.getByText('Peanuts')).toBeOnTheScreen()
})

test('a deleted update leaves the stored list', async () => {
  const app = await renderWithStoredLists()
  mockErrorResponse('GET /updates/:id', 404, ERROR)

  await act(() => app.store.dispatch(api.endpoints.getBranchUpdate.initiate({ id: update.id })))

  expect(await readStorage(app)).not.toContain(update.title)
})

test('a denied registration leaves the stored registrations', async () => {
  const app = await renderWithStoredLists()
  mockErrorResponse('GET /registrations/:id', 404, ERROR)

  await act(() =>
    app.store.dispatch(api.endpoints.getRegistration.initiate({ id: registration.id })),
  )

  expect(await readStorage(app)).not.toContain(registration.id)
})

test('a denied checkout leaves its registration stored', async () => {
  const app = await renderWithStoredLists()
  mockErrorResponse('GET /registrations/:id/checkout', 403, ERROR)

  await act(() => app.store.dispatch(api.endpoints.getCheckout.initiate({ id: registration.id })))

  expect(await readStorage(app)).toContain(registration.id)
})

test('losing access to a person refreshes the stored schedule', async () => {
  const { store } = await openPerson()
  await screen.findByText('Allergies')
  const requests = mockResponse('GET /registrations', createPage([]))
  mockErrorResponse('GET /persons/:id', 404, ERROR)

  await act(async () => store.dispatch(api.util.invalidateTags(['family'])))

  await waitFor(() => expect(requests).toHaveLength(1))
})

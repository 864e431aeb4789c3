import { act, waitFor } from '@testing-library/react-native'

import type { Period, RegistrationResponse } from '../../api/generated'
import { createPage } from '../../testing/factories/pages'
import { createRegistration } from '../../testing/factories/registrations'
import { createMe, createPerson } from '../../testing/factories/users'
import { mockResponse, mockRoute } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'
import type { TestRuntime } from '../../testing/runtime'
import { refetchParts } from './sync'

const registration = createRegistration()

function mockRegistrations(lists: Partial<Record<Period, RegistrationResponse[]>>) {
  return mockRoute('GET /registrations', ({ url }) =>
    Response.json(createPage(lists[url.searchParams.get('period') as Period] ?? [])),
  )
}

function getStoredList({ store }: TestRuntime) {
  return store.getState().offline.entries.pastRegistrations?.value
}

test('a registration that has ended is stored without opening a list', async () => {
  mockRegistrations({ upcoming: [registration] })
  const app = await renderApp()
  mockRegistrations({ past: [registration] })

  await act(() => app.store.dispatch(refetchParts()))

  await waitFor(() => expect(getStoredList(app)).toEqual([registration]))
})

test('a sync without a change does not request the list', async () => {
  mockRegistrations({ upcoming: [registration] })
  const app = await renderApp()
  const requests = mockRegistrations({ upcoming: [registration] })

  await act(() => app.store.dispatch(refetchParts()))

  expect(requests.map(({ url }) => url.searchParams.get('period'))).toEqual(['upcoming'])
})

test('opening the upcoming registrations stores the past ones', async () => {
  mockRegistrations({ past: [registration] })

  const app = await renderApp({ target: 'schedule/registrations' })

  await waitFor(() => expect(getStoredList(app)).toEqual([registration]))
})

test("losing access to a person erases that person's past registrations", async () => {
  const me = createMe()
  const householdMembers = [...me.householdMembers, createPerson({ id: 'person-removed' })]
  mockResponse('GET /me', { ...me, householdMembers })
  mockRegistrations({ past: [registration] })
  const app = await renderApp({ target: 'schedule/registrations' })
  await waitFor(() => expect(getStoredList(app)).toHaveLength(1))
  mockResponse('GET /me', me)
  mockRegistrations({})

  await act(() => app.store.dispatch(refetchParts()))

  await waitFor(() => expect(getStoredList(app)).toEqual([]))
})

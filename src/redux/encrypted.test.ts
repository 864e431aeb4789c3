import { api } from '../api/generated'
import { createMe } from '../testing/factories/users'
import { mockResponse } from '../testing/mockApi'
import { startRuntime } from '../testing/runtime'

test('the encrypted state is reset for another user', async () => {
  const { store } = await startRuntime()
  await store.dispatch(api.endpoints.getMe.initiate())
  mockResponse('GET /me', createMe({ id: 'user-rosa' }))

  await store.dispatch(api.endpoints.getMe.initiate())

  expect(store.getState().encrypted.ownerId).toBe('user-rosa')
})

import { createMe } from '../testing/factories/users'
import { mockResponse } from '../testing/mockApi'
import { startRuntime } from '../testing/runtime'
import { syncParts } from './offline/sync'

test('the encrypted state is reset for another user', async () => {
  const { store } = await startRuntime()
  await store.dispatch(syncParts(['me']))
  mockResponse('GET /me', createMe({ id: 'user-rosa' }))

  await store.dispatch(syncParts(['me']))

  expect(store.getState().encrypted.ownerId).toBe('user-rosa')
})

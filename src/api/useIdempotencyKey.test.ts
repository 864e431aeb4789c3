import { renderHook } from '@testing-library/react-native'

import { useIdempotencyKey } from './useIdempotencyKey'

const returnKey = async (key: string) => key

test('a double tap sends the same key', async () => {
  const withKey = renderHook(useIdempotencyKey).result.current

  const [firstKey, secondKey] = await Promise.all([withKey(returnKey), withKey(returnKey)])

  expect(secondKey).toBe(firstKey)
})

test('each scope has its own key', async () => {
  const withKey = renderHook(useIdempotencyKey).result.current

  const keys = await Promise.all([withKey(returnKey, 'first'), withKey(returnKey, 'second')])

  expect(keys[1]).not.toBe(keys[0])
})

test('a success renews the key', async () => {
  const withKey = renderHook(useIdempotencyKey).result.current
  const firstKey = await withKey(returnKey)

  expect(await withKey(returnKey)).not.toBe(firstKey)
})

test.each([
  [{ kind: 'timeout' }, true],
  [{ kind: 'offline' }, true],
  [{ kind: 'refused', status: 500 }, true],
  [{ kind: 'refused', status: 409 }, false],
])('after %j, reuse of the key is %s', async (error, expectedReuse) => {
  const withKey = renderHook(useIdempotencyKey).result.current
  const send = jest.fn().mockRejectedValue(error)
  await withKey(send).catch(() => undefined)

  const retryKey = await withKey(returnKey)

  expect(retryKey === send.mock.calls[0][0]).toBe(expectedReuse)
})

import { act, renderHook, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'
import { Provider } from 'react-redux'

import { createPage } from '../testing/factories/pages'
import { mockRoute } from '../testing/mockApi'
import { startRuntime } from '../testing/runtime'
import { api } from './generated'
import { useNotificationPagesInfiniteQuery } from './infiniteEndpoints'
import { useInfiniteList } from './useInfiniteList'

function mockTwoPages(firstItem: string, secondItem: string) {
  mockRoute('GET /notifications', ({ url }) =>
    HttpResponse.json(
      url.searchParams.get('cursor') === firstItem
        ? createPage([secondItem])
        : createPage([firstItem], firstItem),
    ),
  )
}

async function loadTwoPages() {
  const { store } = await startRuntime()
  const { result } = renderHook(() => useInfiniteList(useNotificationPagesInfiniteQuery({})), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  })
  await waitFor(() => expect(result.current.hasNextPage).toBe(true))
  act(() => result.current.fetchNextPage())
  await waitFor(() => expect(result.current.hasNextPage).toBe(false))
  return { result, store }
}

test('joins the pages into one list', async () => {
  mockTwoPages('a', 'b')

  const { result } = await loadTwoPages()

  expect(result.current.data).toEqual(['a', 'b'])
})

test('an invalidation reloads every page with new cursors', async () => {
  mockTwoPages('a', 'b')
  const { result, store } = await loadTwoPages()
  mockTwoPages('c', 'd')

  act(() => void store.dispatch(api.util.invalidateTags(['notifications'])))

  await waitFor(() => expect(result.current.data).toEqual(['c', 'd']))
})

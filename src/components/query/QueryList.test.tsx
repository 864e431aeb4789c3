import { fireEvent, screen } from '@testing-library/react-native'
import { QueryList, Screen, Text, type QueryResult } from '..'
import { renderWithProviders } from '../../testing/renderWithProviders'

const TIMEOUT_ERROR = { kind: 'timeout' }

function renderList(query: Partial<QueryResult<string[]>>) {
  return renderWithProviders(
    <Screen>
      <QueryList
        query={{ isFetching: false, refetch: jest.fn(), ...query }}
        getItems={(names) => names}
        getKey={(name) => name}
        renderItem={(name) => <Text>{name}</Text>}
        empty={<Text>No classes</Text>}
      />
    </Screen>,
  )
}

test('shows a skeleton during the first request', async () => {
  await renderList({ isFetching: true })

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('shows the empty state for an empty result', async () => {
  await renderList({ currentData: [] })

  expect(screen.getByText('No classes')).toBeOnTheScreen()
})

test('Retry refetches after an error', async () => {
  const refetch = jest.fn()
  await renderList({ error: TIMEOUT_ERROR, refetch })

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(refetch).toHaveBeenCalledTimes(1)
})

test('keeps cached items under a notice when a refresh fails', async () => {
  await renderList({ currentData: ['Aqua Fit'], error: TIMEOUT_ERROR })

  expect(screen.getByText('Aqua Fit')).toBeOnTheScreen()
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen()
})

test('the offline banner gives the age of cached items', async () => {
  const fulfilledTimeStamp = Date.now() - 150 * 60_000
  const { setOnline } = await renderList({ currentData: ['Aqua Fit'], fulfilledTimeStamp })

  setOnline(false)

  expect(screen.getByText("You're offline. Last updated 2 h ago.")).toBeOnTheScreen()
})

test('shows the offline state when nothing is cached', async () => {
  const { setOnline } = await renderList({ isFetching: true })

  setOnline(false)

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen()
})

test('reaching the end loads the next page', async () => {
  const fetchNextPage = jest.fn()
  await renderList({ currentData: ['Aqua Fit'], hasNextPage: true, fetchNextPage })

  fireEvent(screen.getByText('Aqua Fit'), 'endReached')

  expect(fetchNextPage).toHaveBeenCalledTimes(1)
})

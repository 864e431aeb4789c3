import { fireEvent, screen } from '@testing-library/react-native'

import type { SearchResults } from '../../api/generated'
import { createClassSession, createEligibility } from '../../testing/factories/classes'
import { createEvent, createOfferingPage, createProgram } from '../../testing/factories/offerings'
import { createBranch, createMe } from '../../testing/factories/users'
import { mockPendingResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

function createMatches<Item>(items: Item[], totalCount = items.length) {
  return { items, totalCount }
}

const NO_RESULTS: SearchResults = {
  programs: createMatches([]),
  classes: createMatches([]),
  events: createMatches([]),
  spaces: createMatches([]),
}

// A Tuesday.
const nextClass = createClassSession({ title: 'Masters Swim', startsAt: '2099-01-20T12:00:00Z' })

const RESULTS: SearchResults = {
  programs: createMatches([createProgram()]),
  classes: createMatches([{ nextClass, weekdays: [2, 4, 6] }]),
  events: createMatches([createEvent()]),
  spaces: createMatches([
    { id: 'space-1', name: 'Lap Pool', type: 'pool', branch: createBranch(), hourlyCents: null },
  ]),
}

async function typeSearchText(text: string, me = createMe()) {
  await renderApp({ me, target: 'search' })
  fireEvent.changeText(await screen.findByRole('searchbox'), text)
}

async function searchWithResults(results: SearchResults, me = createMe()) {
  const requests = mockResponse('GET /search', results)
  await typeSearchText(' swim ', me)
  await screen.findAllByRole('heading', { name: /Programs|Classes|No results/ })
  return requests
}

test('the Book header opens the search', async () => {
  mockPendingResponse('GET /branches')
  mockResponse('GET /programs', createOfferingPage([]))
  await renderApp({ target: 'book/programs' })

  fireEvent.press(await screen.findByLabelText('Search'))

  expect(await screen.findByText('Browse by category')).toBeOnTheScreen()
})

test('sends the trimmed text', async () => {
  const requests = await searchWithResults(RESULTS)

  expect(requests.map(({ url }) => url.search)).toEqual(['?query=swim'])
})

test.each(['Winter Basketball', 'Masters Swim', 'Pancake Breakfast', 'Lap Pool'])(
  'one list shows %s',
  async (title) => {
    await searchWithResults(RESULTS)

    expect(screen.getByText(title)).toBeOnTheScreen()
  },
)

test('a class names its other weekdays', async () => {
  await searchWithResults(RESULTS)

  expect(screen.getByText('6:00 AM · Also Thu and Sat')).toBeOnTheScreen()
})

test('a class can be booked from its row', async () => {
  mockResponse(`GET /offerings/${nextClass.id}/eligibility`, [createEligibility()])
  await searchWithResults(RESULTS)

  fireEvent.press(screen.getByLabelText(/^Book: Masters Swim/))

  expect(await screen.findByText("Who's going?")).toBeOnTheScreen()
})

test('a chip limits the results to its kind', async () => {
  await searchWithResults(RESULTS)

  fireEvent.press(screen.getByRole('radio', { name: 'Events' }))

  expect(screen.queryByText('Masters Swim')).not.toBeOnTheScreen()
})

test('viewing all of a kind says when the server left matches out', async () => {
  await searchWithResults({ ...RESULTS, programs: createMatches([createProgram()], 42) })

  fireEvent.press(screen.getByText('View all 42'))

  expect(screen.getByText(/These are the first 1 of 42/)).toBeOnTheScreen()
})

test("omits a kind that the member's features lack", async () => {
  await searchWithResults(RESULTS, createMe({ features: ['classes'] }))

  expect(screen.queryByText('Winter Basketball')).not.toBeOnTheScreen()
})

test('a category fills in the search text', async () => {
  mockResponse('GET /search', RESULTS)
  await typeSearchText('')

  fireEvent.press(screen.getByText('Aquatics'))

  await screen.findByText('Masters Swim')
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Aquatics')
})

test('repeats the text that has no matches', async () => {
  await searchWithResults(NO_RESULTS)

  expect(screen.getByText(/Nothing matches “swim”/)).toBeOnTheScreen()
})

test('an empty kind leads back to the other results', async () => {
  await searchWithResults({ ...RESULTS, events: createMatches([]) })
  fireEvent.press(screen.getByRole('radio', { name: 'Events' }))

  fireEvent.press(screen.getByText('Show all results'))

  expect(screen.getByText('Masters Swim')).toBeOnTheScreen()
})

test('a failed search can be retried', async () => {
  mockServerError('GET /search')
  await typeSearchText('swim')
  const retryButton = await screen.findByText('Retry')
  mockResponse('GET /search', RESULTS)

  fireEvent.press(retryButton)

  expect(await screen.findByText('Masters Swim')).toBeOnTheScreen()
})

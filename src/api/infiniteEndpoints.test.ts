import { createPage } from '../testing/factories/pages'
import { mockResponse } from '../testing/mockApi'
import { startRuntime } from '../testing/runtime'
import { infiniteApi } from './infiniteEndpoints'

const { endpoints } = infiniteApi

type Store = Awaited<ReturnType<typeof startRuntime>>['store']
type StartQuery = (store: Store) => Promise<unknown> & { queryCacheKey: string }

const CASES: [`/${string}`, StartQuery, StartQuery][] = [
  [
    '/updates',
    (store) => store.dispatch(endpoints.listBranchUpdates.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.branchUpdatePages.initiate({ limit: 5 })),
  ],
  [
    '/events',
    (store) => store.dispatch(endpoints.listEvents.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.eventPages.initiate({ limit: 5 })),
  ],
  [
    '/incidents',
    (store) => store.dispatch(endpoints.listIncidents.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.incidentPages.initiate({ limit: 5 })),
  ],
  [
    '/invoices',
    (store) => store.dispatch(endpoints.listInvoices.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.invoicePages.initiate({ limit: 5 })),
  ],
  [
    '/notifications',
    (store) => store.dispatch(endpoints.listNotifications.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.notificationPages.initiate({ limit: 5 })),
  ],
  [
    '/payments',
    (store) => store.dispatch(endpoints.listPayments.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.paymentPages.initiate({ limit: 5 })),
  ],
  [
    '/programs',
    (store) => store.dispatch(endpoints.listPrograms.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.programPages.initiate({ limit: 5 })),
  ],
  [
    '/registrations',
    (store) => store.dispatch(endpoints.listRegistrations.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.registrationPages.initiate({ limit: 5 })),
  ],
  [
    '/scanner/events/1/tickets',
    (store) => store.dispatch(endpoints.listScannerTickets.initiate({ id: '1', limit: 5 })),
    (store) => store.dispatch(endpoints.scannerTicketPages.initiate({ id: '1', limit: 5 })),
  ],
  [
    '/spaces',
    (store) => store.dispatch(endpoints.listSpaces.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.spacePages.initiate({ limit: 5 })),
  ],
  [
    '/tasks',
    (store) => store.dispatch(endpoints.listTasks.initiate({ limit: 5 })),
    (store) => store.dispatch(endpoints.taskPages.initiate({ limit: 5 })),
  ],
]

// The store notifies its subscribers in an animation frame, which must precede the teardown.
afterAll(() => new Promise(requestAnimationFrame))

describe.each(CASES)('the infinite endpoint for %s', (path, startGenerated, startInfinite) => {
  test('sends the request of the generated endpoint', async () => {
    const { store } = await startRuntime()
    const requests = mockResponse(`GET ${path}`, createPage([]))

    await Promise.all([startGenerated(store), startInfinite(store)])

    expect(requests[1].url.href).toBe(requests[0].url.href)
  })

  test('provides the tags of the generated endpoint', async () => {
    const { store } = await startRuntime()
    mockResponse(`GET ${path}`, createPage([]))

    const [generated, infinite] = [startGenerated(store), startInfinite(store)]
    await Promise.all([generated, infinite])

    const tagsByKey: Record<string, unknown> = store.getState().api.provided.keys
    expect(tagsByKey[infinite.queryCacheKey]).toEqual(tagsByKey[generated.queryCacheKey])
  })
})

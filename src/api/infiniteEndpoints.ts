import { api } from './generated'
import type * as Api from './generated'

type Cursor = string | null

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }) => page.nextCursor,
}

function definePages(url: string, tag: (typeof Api.addTagTypes)[number]) {
  return {
    infiniteQueryOptions,
    query: ({ queryArg, pageParam }: { queryArg: object; pageParam: Cursor }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    providesTags: [tag],
  }
}

/** The generator emits no infinite queries, so each list that a screen pages through has one here. */
export const infiniteApi = api.injectEndpoints({
  endpoints: (build) => ({
    branchUpdatePages: build.infiniteQuery<
      Api.ListBranchUpdatesApiResponse,
      Api.ListBranchUpdatesApiArg,
      Cursor
    >(definePages('/updates', 'updates')),
    eventPages: build.infiniteQuery<Api.ListEventsApiResponse, Api.ListEventsApiArg, Cursor>(
      definePages('/events', 'catalog'),
    ),
    incidentPages: build.infiniteQuery<
      Api.ListIncidentsApiResponse,
      Api.ListIncidentsApiArg,
      Cursor
    >(definePages('/incidents', 'incidents')),
    invoicePages: build.infiniteQuery<Api.ListInvoicesApiResponse, Api.ListInvoicesApiArg, Cursor>(
      definePages('/invoices', 'billing'),
    ),
    notificationPages: build.infiniteQuery<
      Api.ListNotificationsApiResponse,
      Api.ListNotificationsApiArg,
      Cursor
    >(definePages('/notifications', 'notifications')),
    paymentPages: build.infiniteQuery<Api.ListPaymentsApiResponse, Api.ListPaymentsApiArg, Cursor>(
      definePages('/payments', 'billing'),
    ),
    programPages: build.infiniteQuery<Api.ListProgramsApiResponse, Api.ListProgramsApiArg, Cursor>(
      definePages('/programs', 'catalog'),
    ),
    registrationPages: build.infiniteQuery<
      Api.ListRegistrationsApiResponse,
      Api.ListRegistrationsApiArg,
      Cursor
    >(definePages('/registrations', 'registrations')),
    scannerTicketPages: build.infiniteQuery<
      Api.ListScannerTicketsApiResponse,
      Api.ListScannerTicketsApiArg,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/scanner/events/${encodeURIComponent(id)}/tickets`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ['scanner'],
    }),
    spacePages: build.infiniteQuery<Api.ListSpacesApiResponse, Api.ListSpacesApiArg, Cursor>(
      definePages('/spaces', 'catalog'),
    ),
    taskPages: build.infiniteQuery<Api.ListTasksApiResponse, Api.ListTasksApiArg, Cursor>(
      definePages('/tasks', 'tasks'),
    ),
  }),
})

export const {
  useBranchUpdatePagesInfiniteQuery,
  useEventPagesInfiniteQuery,
  useIncidentPagesInfiniteQuery,
  useInvoicePagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  usePaymentPagesInfiniteQuery,
  useProgramPagesInfiniteQuery,
  useRegistrationPagesInfiniteQuery,
  useScannerTicketPagesInfiniteQuery,
  useSpacePagesInfiniteQuery,
  useTaskPagesInfiniteQuery,
} = infiniteApi

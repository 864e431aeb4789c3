/** The fields of an RTK Query hook result that QueryView and QueryList read. */
export type QueryResult<Data> = {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
  /** The remaining fields are set by infinite queries only. */
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  fetchNextPage?: () => unknown
}

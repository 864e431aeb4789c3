import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useReportUpdatedAt } from '../layout/useReportUpdatedAt'
import { QueryFallback } from './QueryFallback'
import type { QueryResult } from './QueryResult'
import { RefreshErrorNotice } from './RefreshErrorNotice'

type Props<Data> = {
  query: QueryResult<Data>
  skeleton?: ReactNode
  isEmpty?: (data: Data) => boolean
  empty?: ReactNode
  children: (data: Data) => ReactNode
}

/** Renders a query as its loading, error, offline, empty or content state. */
export function QueryView<Data>({ query, skeleton, isEmpty, empty, children }: Props<Data>) {
  const data = query.currentData
  useReportUpdatedAt(query.fulfilledTimeStamp)
  if (data === undefined) {
    return (
      <ScrollView>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollView>
    )
  }
  return (
    <>
      <RefreshErrorNotice query={query} />
      {isEmpty?.(data) ? empty : children(data)}
    </>
  )
}

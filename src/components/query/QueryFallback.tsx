import type { ReactNode } from 'react'
import { useIsOnline } from '../../redux/connectivity'
import { ErrorState } from '../feedback/ErrorState'
import { ListSkeleton } from '../feedback/ListSkeleton'
import type { QueryResult } from './QueryResult'

type Props = { query: QueryResult<unknown>; skeleton?: ReactNode }

/** The loading, error or offline state of a query that has no data. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: Props) {
  const isOnline = useIsOnline()
  const hasFailed = query.error !== undefined && !query.isFetching
  return hasFailed || !isOnline ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  )
}

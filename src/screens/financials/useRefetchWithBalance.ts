import { useGetBalanceQuery } from '../../api/generated'

/** Extends a list's `refetch`, so that pull to refresh also reloads the balance above the list. */
export function useRefetchWithBalance(refetchList: () => unknown) {
  const { refetch: refetchBalance } = useGetBalanceQuery()
  return () => Promise.all([refetchList(), refetchBalance()])
}

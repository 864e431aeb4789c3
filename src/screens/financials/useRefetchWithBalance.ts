import { useEffect, useRef } from 'react'

import { useGetBalanceQuery } from '../../api/generated'

/**
 * Keeps a list consistent with the balance above it. The list is refetched when another screen
 * loads a changed balance, and the returned function, for pull to refresh, reloads both.
 */
export function useRefetchWithBalance(refetchList: () => unknown) {
  const { data: balance, refetch: refetchBalance } = useGetBalanceQuery()
  const previousBalance = useRef(balance)

  useEffect(() => {
    // RTK Query keeps the reference when a refetch returns equal data.
    if (previousBalance.current && previousBalance.current !== balance) refetchList()
    previousBalance.current = balance
  }, [balance, refetchList])

  return () => Promise.all([refetchList(), refetchBalance()])
}

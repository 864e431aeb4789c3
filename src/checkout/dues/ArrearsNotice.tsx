import { useGetMembershipQuery } from '../../api/generated'
import { UnpaidDuesNotice } from './UnpaidDuesNotice'

type Props = {
  /** The server's reasons why a booking is not possible. */
  reasons: readonly { reasonCode: string | null }[] | undefined
}

/** Lets the head pay overdue dues where they block a booking. Otherwise it requests nothing. */
export function ArrearsNotice({ reasons = [] }: Props) {
  const isBlocked = reasons.some(({ reasonCode }) => reasonCode === 'dues_overdue')
  const query = useGetMembershipQuery(undefined, { skip: !isBlocked })
  return <UnpaidDuesNotice membership={query.currentData} />
}

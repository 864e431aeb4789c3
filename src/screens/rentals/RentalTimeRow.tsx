import type { BranchSummary } from '../../api/generated'
import { DateBadge, ListRow, type ListRowProps } from '../../components'
import { formatDate, formatTimeRange, joinDetails } from '../../formatting'

type Props = Pick<ListRowProps, 'title' | 'trailing' | 'flush'> & {
  branch: BranchSummary
  startsAt: string
  endsAt: string
}

export function RentalTimeRow({ title, branch, startsAt, endsAt, ...rowProps }: Props) {
  const { timezone } = branch
  return (
    <ListRow
      {...rowProps}
      leading={<DateBadge instant={startsAt} timeZone={timezone} />}
      title={title}
      titleVariant="heading"
      subtitle={joinDetails(
        formatDate(startsAt, timezone),
        formatTimeRange(startsAt, endsAt, timezone),
        branch.name,
      )}
    />
  )
}

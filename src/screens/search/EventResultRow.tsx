import { DateBadge, ListRow } from '../../components'
import { formatPrice, formatTime, joinDetails } from '../../formatting'
import { useOpenOffering } from '../../offerings/list/useOpenOffering'
import { useOtherBranchName } from '../../offerings/list/useOtherBranchName'
import type { Offering } from '../../offerings/Offering'
import { findShownRegistration, getCardTag } from '../../offerings/offeringTags'

type Props = { event: Offering }

export function EventResultRow({ event }: Props) {
  const openOffering = useOpenOffering()
  const { title, startsAt, room, priceCents, branch, availability } = event
  const branchName = useOtherBranchName(branch)
  const hasStatus = availability !== 'open' || findShownRegistration(event) !== undefined
  return (
    <ListRow
      chevron
      title={title}
      titleVariant="heading"
      subtitle={joinDetails(
        formatTime(startsAt, branch.timezone),
        room,
        formatPrice(priceCents, branch.currency),
        branchName,
      )}
      tags={hasStatus ? [getCardTag(event)] : []}
      leading={<DateBadge instant={startsAt} timeZone={branch.timezone} />}
      onPress={() => openOffering(event)}
    />
  )
}

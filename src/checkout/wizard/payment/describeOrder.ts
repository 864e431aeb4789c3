import type { CheckoutState } from '../../../api/generated'
import { formatList, joinDetails } from '../../../formatting'

/** "Water Safety · Ava and Theo". */
export function describeOrder({ registration, participants }: CheckoutState): string {
  return joinDetails(registration.title, formatList(participants.map(({ firstName }) => firstName)))
}

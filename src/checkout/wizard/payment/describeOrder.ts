import type { CheckoutState } from '../../../api/generated'
import { formatList, joinDetails } from '../../../formatting'
import { getOrderTitle } from '../../orderItems'

/** "Water Safety · Ava and Theo". */
export function describeOrder(checkout: CheckoutState): string {
  return joinDetails(
    getOrderTitle(checkout),
    formatList(checkout.participants.map(({ firstName }) => firstName)),
  )
}

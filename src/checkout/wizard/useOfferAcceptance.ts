import { useEffect, useRef } from 'react'

import type { CheckoutState } from '../../api/generated'
import { listRequestItems } from '../orderItems'
import type { ItemsWrite } from './Wizard'

/**
 * Accepts the offer on mount if `isRequested`, because the member has already pressed Accept offer.
 * A partial offer needs a choice of people first. After a failure, the first step shows the error.
 */
export function useOfferAcceptance(
  checkout: CheckoutState,
  itemsWrite: ItemsWrite,
  isRequested: boolean,
): void {
  // A hold that expires returns to its offer, which must not be accepted again without a press.
  const isPendingRef = useRef(isRequested)
  useEffect(() => {
    if (!isPendingRef.current) return
    isPendingRef.current = false
    const { canAcceptOffer, offeredSpotCount, title } = checkout.registration
    if (canAcceptOffer && !offeredSpotCount) itemsWrite.saveItems(listRequestItems(checkout), title)
  }, [checkout, itemsWrite])
}

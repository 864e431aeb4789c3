import { useEffect } from 'react'

import type { CheckoutState } from '../api/generated'
import { useRefetchAtDeadlines } from '../offerings/useRefetchAtDeadlines'
import { CHECKOUT_CACHE_SECONDS, checkoutApi } from './checkoutApi'

export type Hold = {
  /** Milliseconds since the epoch by the device's clock, which can differ from the server's. */
  expiresAt: number
  spotCount: number
}

const PAYMENT_POLL_INTERVAL_MS = 3000

/** Loads a checkout, and again at its hold's expiry, at its plan's opening and during a payment. */
export function useCheckoutQuery(registrationId: string) {
  const query = checkoutApi.useGetCheckoutQuery(
    { id: registrationId },
    { refetchOnMountOrArgChange: CHECKOUT_CACHE_SECONDS },
  )
  const { currentData: checkout, fulfilledTimeStamp, refetch } = query
  const hold = checkout && fulfilledTimeStamp ? getHold(checkout, fulfilledTimeStamp) : null
  const holdExpiresAt = hold?.expiresAt
  const isProcessing = checkout?.step === 'processing'
  useRefetchAtDeadlines(
    checkout?.opensAt
      ? [
          {
            ...checkout.registration,
            availability: 'registration_not_open',
            registrationOpensAt: checkout.opensAt,
          },
        ]
      : [],
    refetch,
  )

  useEffect(() => {
    if (holdExpiresAt === undefined) return
    const timer = setTimeout(refetch, holdExpiresAt - Date.now())
    return () => clearTimeout(timer)
  }, [holdExpiresAt, refetch])

  useEffect(() => {
    if (!isProcessing) return
    const timer = setInterval(refetch, PAYMENT_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isProcessing, refetch])

  return { query, hold }
}

function getHold(checkout: CheckoutState, receivedAt: number): Hold | null {
  if (checkout.holdExpiresAt === null) return null
  return {
    expiresAt: receivedAt + Date.parse(checkout.holdExpiresAt) - Date.parse(checkout.serverTime),
    spotCount: checkout.participants.reduce((sum, { quantity }) => sum + quantity, 0),
  }
}

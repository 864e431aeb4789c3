import { useEffect } from 'react'

import { api, type CheckoutState } from '../api/generated'

export type Hold = {
  /** Milliseconds since the epoch by the device's clock, which can differ from the server's. */
  expiresAt: number
  spotCount: number
}

const PAYMENT_POLL_INTERVAL_MS = 3000

// A cached checkout would resume at an old step and prefill outdated health details.
const { useGetCheckoutQuery } = api.enhanceEndpoints({
  endpoints: { getCheckout: { keepUnusedDataFor: 0 } },
})

/** Loads a checkout, and again when its hold expires and while its payment is pending. */
export function useCheckoutQuery(registrationId: string) {
  const query = useGetCheckoutQuery({ id: registrationId })
  const { currentData: checkout, fulfilledTimeStamp, refetch } = query
  const hold = checkout && fulfilledTimeStamp ? getHold(checkout, fulfilledTimeStamp) : null
  const holdExpiresAt = hold?.expiresAt
  const isProcessing = checkout?.step === 'processing'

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

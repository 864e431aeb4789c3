import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useRef, useState } from 'react'

import { getErrorMessage } from '../../api/errors'
import { api, useGetPaymentQuery, type PaymentSummary } from '../../api/generated'
import { useIdempotencyKey } from '../../api/useIdempotencyKey'
import { useLatestCallback } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { usePaymentMethod } from './usePaymentMethod'

const POLLING_INTERVAL_MS = 3000

/**
 * Sends the request that charges `cardId`. It rejects on failure, as a mutation's `unwrap()` does,
 * and resolves to null when nothing was left to charge.
 */
export type SendPayment = (cardId: string, idempotencyKey: string) => Promise<PaymentSummary | null>

export type AcceptedPayment = PaymentSummary & { status: 'pending' | 'succeeded' | 'refunded' }

type Options = { sendPayment: SendPayment; onSuccess?: (payment: PaymentSummary) => void }

/** Takes a card payment from the choice of card to its outcome, polling while it is pending. */
export function useCardPayment({ sendPayment, onSuccess }: Options) {
  const dispatch = useAppDispatch()
  const paymentMethod = usePaymentMethod()
  const withIdempotencyKey = useIdempotencyKey()
  const isSubmittingRef = useRef(false)
  const [isSubmitting, setIsSubmitting] = useState(false)
  const [payment, setPayment] = useState<AcceptedPayment | null>(null)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  const applyOutcome = useLatestCallback((outcome: PaymentSummary) => {
    const { status } = outcome
    setPayment(status === 'failed' ? null : { ...outcome, status })
    setErrorMessage(outcome.failureMessage)
    if (status === 'succeeded') onSuccess?.(outcome)
  })

  const { currentData: polledPayment } = useGetPaymentQuery(
    payment?.status === 'pending' ? { paymentId: payment.id } : skipToken,
    { pollingInterval: POLLING_INTERVAL_MS },
  )
  useEffect(() => {
    if (polledPayment && polledPayment.status !== 'pending') {
      applyOutcome(polledPayment)
      dispatch(api.util.invalidateTags(['billing', 'registrations', 'notifications']))
    }
  }, [applyOutcome, dispatch, polledPayment])

  async function submitPayment(): Promise<void> {
    // A second tap can arrive before the render that disables the button.
    if (isSubmittingRef.current) return
    isSubmittingRef.current = true
    setIsSubmitting(true)
    setErrorMessage(null)
    try {
      const cardId = await paymentMethod.resolveCardId()
      if (!cardId) return
      const outcome = await withIdempotencyKey((key) => sendPayment(cardId, key))
      if (outcome) applyOutcome(outcome)
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    } finally {
      isSubmittingRef.current = false
      setIsSubmitting(false)
    }
  }

  return {
    paymentMethod,
    submitPayment,
    isSubmitting,
    /** A pending or completed payment. After a decline it is null and `errorMessage` is set. */
    payment,
    errorMessage,
  }
}

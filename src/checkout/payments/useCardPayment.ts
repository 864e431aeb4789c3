import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useRef, useState } from 'react'

import { api, useGetPaymentQuery, type PaymentSummary } from '../../api/generated'
import { useLatestCallback, type WriteStatus } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import type { WriteArgs, WriteName, WriteResult } from '../../writes/endpoints'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { usePaymentMethod } from './usePaymentMethod'

const POLLING_INTERVAL_MS = 3000

/** The write that charges a card. */
export type PaymentRequest<Name extends WriteName> = {
  endpointName: Name
  scope?: string
  subject: string
  /** True when the same card will pay the rest automatically. */
  isForAutopay?: boolean
  buildArgs: (cardId: string) => WriteArgs<Name>
  /** Returns null when nothing was left to charge. */
  getPayment: (result: WriteResult<Name>) => PaymentSummary | null | Promise<PaymentSummary | null>
}

export type AcceptedPayment = PaymentSummary & { status: 'pending' | 'succeeded' | 'refunded' }

/** Takes a card payment from the choice of card to its outcome, polling while it is pending. */
export function useCardPayment<Name extends WriteName>(
  { endpointName, scope, subject, isForAutopay, buildArgs, getPayment }: PaymentRequest<Name>,
  onSuccess?: (payment: PaymentSummary) => void,
) {
  const dispatch = useAppDispatch()
  const paymentMethod = usePaymentMethod({ isForAutopay })
  const isSubmittingRef = useRef(false)
  const [isSubmitting, setIsSubmitting] = useState(false)
  const [payment, setPayment] = useState<AcceptedPayment | null>(null)
  const [failureMessage, setFailureMessage] = useState<string | null>(null)
  const [cardError, setCardError] = useState<unknown>()

  const applyOutcome = useLatestCallback((outcome: PaymentSummary) => {
    const { status } = outcome
    setPayment(status === 'failed' || status === 'reversed' ? null : { ...outcome, status })
    setFailureMessage(outcome.failureMessage)
    if (status !== 'succeeded') return
    // The payment can have saved the new card.
    if (paymentMethod.hasUnsavedInput) dispatch(api.util.invalidateTags(['cards']))
    onSuccess?.(outcome)
  })

  const charge = useIdempotentWrite(endpointName, {
    scope,
    async onSuccess(result) {
      const outcome = await getPayment(result)
      if (outcome) applyOutcome(outcome)
    },
  })

  const { currentData: polledPayment } = useGetPaymentQuery(
    payment?.status === 'pending' ? { paymentId: payment.id } : skipToken,
    { pollingInterval: POLLING_INTERVAL_MS },
  )
  useEffect(() => {
    if (polledPayment && polledPayment.status !== 'pending') {
      applyOutcome(polledPayment)
      dispatch(api.util.invalidateTags(['billing', 'catalog', 'registrations', 'notifications']))
    }
  }, [applyOutcome, dispatch, polledPayment])

  async function submitPayment(): Promise<void> {
    // A second tap can arrive before the render that disables the button.
    if (isSubmittingRef.current) return
    isSubmittingRef.current = true
    setIsSubmitting(true)
    setFailureMessage(null)
    setCardError(undefined)
    charge.clearError()
    try {
      const cardId = await paymentMethod.resolveCardId()
      if (cardId) await charge.send(buildArgs(cardId), subject)
    } catch (error) {
      setCardError(error)
    } finally {
      isSubmittingRef.current = false
      setIsSubmitting(false)
    }
  }

  const write: WriteStatus = {
    ...charge,
    isLocked: isSubmitting || charge.isLocked,
    error: cardError ?? charge.error,
  }
  return {
    paymentMethod,
    submitPayment,
    /** Covers tokenizing a new card as well as the charge. */
    write,
    /** A pending or completed payment. After a decline it is null and `failureMessage` is set. */
    payment,
    failureMessage,
  }
}
